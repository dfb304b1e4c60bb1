import type { DoctorSummary } from '@psolace/core/summary';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { Row } from '@/components/ui/Row';
import { useShareSummary } from '@/hooks/summary/use-summary';
import { useTranslation } from '@/hooks/use-translation';

/** On a narrower screen, the buttons share a row only without their icons. */
const MIN_WIDTH_WITH_ICONS = 360;

/** Both actions are disabled while `summary` is null. */
export function SummaryActions({ summary }: { summary: DoctorSummary | null }): ReactNode {
  const { t } = useTranslation('summary');
  const shareMutation = useShareSummary();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_WITH_ICONS;

  return (
    <>
      {shareMutation.isError && <FieldError message={t('shareError')} />}
      <Row wrap>
        <Button
          fill
          variant="secondary"
          icon={hasIcons ? 'expand-outline' : undefined}
          label={t('present.action')}
          disabled={!summary || shareMutation.isPending}
          onPress={() =>
            router.navigate({ pathname: '/summary/present', params: { ...summary?.range } })
          }
        />
        <Button
          fill
          icon={hasIcons ? 'share-outline' : undefined}
          label={t('sharePdf')}
          disabled={!summary}
          loading={shareMutation.isPending}
          onPress={() => summary && shareMutation.mutate(summary)}
        />
      </Row>
    </>
  );
}
