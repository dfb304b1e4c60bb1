import { type DateRange, getEarlierDate, getLaterDate } from '@psolace/core/dates';
import { getElapsedRange, type ProgramRun } from '@psolace/core/programs';
import { type ReactNode, useState } from 'react';

import { PROGRAM_ICONS } from '@/components/programs/program-icons';
import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { Sheet } from '@/components/ui/Sheet';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { getProgramName } from '@/i18n/describe-program';
import { formatDateRange } from '@/i18n/format';

interface PeriodSheetProps {
  range: DateRange;
  programRuns: ProgramRun[];
  onChange: (range: DateRange) => void;
  onClose: () => void;
}

export function PeriodSheet({
  range,
  programRuns,
  onChange,
  onClose,
}: PeriodSheetProps): ReactNode {
  const { t } = useTranslation('summary');
  const today = useToday();
  const [{ startDate, endDate }, setDates] = useState(range);

  function applyRange(chosenRange: DateRange): void {
    onClose();
    onChange(chosenRange);
  }

  // A date that passes the other one moves it along, so the range is never reversed.
  return (
    <Sheet visible title={t('period.row')} onClose={onClose}>
      <DateField
        label={t('period.startDate')}
        value={startDate}
        maxDate={today}
        onChange={(date) => setDates({ startDate: date, endDate: getLaterDate(date, endDate) })}
      />
      <DateField
        label={t('period.endDate')}
        value={endDate}
        maxDate={today}
        onChange={(date) => setDates({ startDate: getEarlierDate(startDate, date), endDate: date })}
      />
      <Button label={t('period.apply')} onPress={() => applyRange({ startDate, endDate })} />
      {programRuns.length > 0 && (
        <Section title={t('period.programs')}>
          <ListCard>
            {programRuns.map((run) => (
              <ListRow
                key={run.id}
                icon={PROGRAM_ICONS[run.type]}
                title={getProgramName(run.type)}
                subtitle={formatDateRange(getElapsedRange(run, today))}
                onPress={() => applyRange(getElapsedRange(run, today))}
              />
            ))}
          </ListCard>
        </Section>
      )}
    </Sheet>
  );
}
