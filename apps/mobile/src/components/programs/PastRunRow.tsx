import { getElapsedRange } from '@psolace/core/programs';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Column } from '@/components/ui/Column';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Touchable } from '@/components/ui/Touchable';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { describeAdherence, getProgramName } from '@/i18n/describe-program';
import { formatDateRange } from '@/i18n/format';
import type { RunWithAdherence } from '@/services/programs/program-status';

import { RunStatusBadge } from './RunStatusBadge';

export function PastRunRow({ run, adherence }: RunWithAdherence): ReactNode {
  const { t } = useTranslation('programs');
  const name = getProgramName(run.type);
  const dates = formatDateRange(getElapsedRange(run, useToday()));
  const adherenceText = describeAdherence(adherence);

  return (
    <Touchable
      label={[name, t(`status.${run.status}`), dates, adherenceText].join(', ')}
      onPress={() => router.push(`/programs/runs/${run.id}`)}
    >
      <Row>
        <Column fill gap="xs">
          <Row wrap>
            <AppText weight="semiBold">{name}</AppText>
            <RunStatusBadge status={run.status} />
          </Row>
          <AppText variant="secondary">{dates}</AppText>
          <AppText variant="caption" color="textSecondary">
            {adherenceText}
          </AppText>
        </Column>
        <Icon name="chevron-forward" size={20} color="textSecondary" />
      </Row>
    </Touchable>
  );
}
