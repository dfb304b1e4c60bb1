import type { ProgramType } from '@psolace/core/programs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Column';
import { ListRow } from '@/components/ui/ListRow';
import { useIsLargeText } from '@/hooks/use-is-large-text';
import { useTranslation } from '@/hooks/use-translation';
import { getProgramName } from '@/i18n/describe-program';

import { PROGRAM_ICONS } from './program-icons';
import { RunStatusBadge } from './RunStatusBadge';

interface ProgramCardProps {
  type: ProgramType;
  activeType: ProgramType | null;
}

export function ProgramCard({ type, activeType }: ProgramCardProps): ReactNode {
  const { t } = useTranslation('programs');
  const isLargeText = useIsLargeText();
  const name = getProgramName(type);
  const action =
    type === activeType ? (
      <RunStatusBadge status="active" />
    ) : (
      <Button
        compact
        variant="tonal"
        label={t('start.action')}
        accessibilityLabel={t('start.actionLabel', { name })}
        disabled={activeType !== null}
        onPress={() => router.push(`/programs/start/${type}`)}
      />
    );

  return (
    <Card>
      <ListRow icon={PROGRAM_ICONS[type]} title={name} trailing={!isLargeText && action} />
      <AppText variant="secondary">{t(`types.${type}.description`)}</AppText>
      <Column gap="xs">
        <AppText variant="label" color="textSecondary">
          {t('extraQuestions')}
        </AppText>
        <AppText variant="secondary" color="textSecondary">
          {t(`types.${type}.questions`)}
        </AppText>
      </Column>
      {isLargeText && action}
    </Card>
  );
}
