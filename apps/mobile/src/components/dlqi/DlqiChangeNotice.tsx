import { DLQI_MEANINGFUL_CHANGE, type DlqiResult } from '@psolace/core/dlqi';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { formatDay } from '@/i18n/format';

const TREND_ICONS = {
  better: 'trending-down',
  worse: 'trending-up',
  steady: 'arrow-forward',
} as const;

interface DlqiChangeNoticeProps {
  change: NonNullable<DlqiResult['change']>;
}

export function DlqiChangeNotice({ change }: DlqiChangeNoticeProps): ReactNode {
  const { t } = useTranslation('dlqi');
  const { difference, trend, sinceDate } = change;
  const date = formatDay(sinceDate, useToday());
  const direction = difference < 0 ? 'lower' : 'higher';
  return (
    <Notice
      icon={TREND_ICONS[trend]}
      title={
        difference === 0
          ? t('change.equal', { date })
          : t(`change.${direction}`, { count: Math.abs(difference), date })
      }
      message={t(`change.${trend}`, { points: DLQI_MEANINGFUL_CHANGE })}
    />
  );
}
