import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/shell/NotFoundScreen';
import { QueryView } from '@/components/ui/QueryView';
import { Screen } from '@/components/ui/Screen';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { useEditorData } from '@/hooks/treatments/use-treatment-form';
import { useTranslation } from '@/hooks/use-translation';
import type { EditorTarget } from '@/services/treatments/treatment-editor';

import { TreatmentForm } from './TreatmentForm';

export function TreatmentEditor({ target }: { target: EditorTarget }): ReactNode {
  const { t } = useTranslation('treatments');
  const query = useEditorData(target);
  const header: ScreenHeaderProps = {
    navigation: 'close',
    eyebrow: query.data?.initialValues.name,
    title: t(`editor.titles.${target.mode}`),
  };

  if (query.data === null) return <NotFoundScreen />;
  if (query.data) return <TreatmentForm header={header} editorData={query.data} />;
  return (
    <Screen {...header}>
      <QueryView query={query} skeletonHeights={[440, 76, 76]} />
    </Screen>
  );
}
