import {
  TRIGGER_MIN_ENTRY_COUNT,
  TRIGGER_RELIABLE_ENTRY_COUNT,
  type TriggerPattern,
} from '@psolace/core/triggers';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { useTriggerSearch } from '@/hooks/overview/use-trigger-search';
import { useTranslation } from '@/hooks/use-translation';
import { describeTriggerPattern, getMedicineWarning } from '@/i18n/describe-trigger-pattern';

import { ReadErrorNotice } from './ReadErrorNotice';
import { TriggerFinding } from './TriggerFinding';

function getNoPatternReason(dayCount: number): 'tooFewDays' | 'moreDaysHelp' | 'enoughDays' {
  if (dayCount < TRIGGER_MIN_ENTRY_COUNT) return 'tooFewDays';
  return dayCount < TRIGGER_RELIABLE_ENTRY_COUNT ? 'moreDaysHelp' : 'enoughDays';
}

function PatternLink({ pattern }: { pattern: TriggerPattern }): ReactNode {
  const { source, factor } = pattern;
  return (
    <Touchable
      label={[describeTriggerPattern(pattern), getMedicineWarning(pattern)].join(' ').trim()}
      onPress={() => router.push({ pathname: '/trigger', params: { source, factor } })}
    >
      <TriggerFinding pattern={pattern} isLink />
    </Touchable>
  );
}

function SearchResult(): ReactNode {
  const { t } = useTranslation('triggers');
  const query = useTriggerSearch();
  if (query.isError) return <ReadErrorNotice onRetry={query.refetch} />;
  if (query.isPending) {
    return (
      <ListRow
        icon="search-outline"
        title={t('searching.title')}
        subtitle={t('searching.message')}
      />
    );
  }

  const { patterns, answeredDayCount: dayCount } = query.data;
  if (patterns.length === 0) {
    const reason = getNoPatternReason(dayCount);
    const title = t(reason === 'tooFewDays' ? 'none.tooFewDaysTitle' : 'none.title');
    const message = t(`none.${reason}`, {
      dayCount,
      minDayCount: TRIGGER_MIN_ENTRY_COUNT,
    });
    return <ListRow icon="search-outline" title={title} subtitle={message} />;
  }
  return (
    <>
      {patterns.map((pattern) => (
        <PatternLink key={`${pattern.source}:${pattern.factor}`} pattern={pattern} />
      ))}
      <AppText variant="secondary" color="textSecondary">
        {t('caveat')}
      </AppText>
    </>
  );
}

export function TriggerCard(): ReactNode {
  const { t } = useTranslation('triggers');
  return (
    <Card>
      <AppText role="heading" weight="semiBold">
        {t('title')}
      </AppText>
      <SearchResult />
    </Card>
  );
}
