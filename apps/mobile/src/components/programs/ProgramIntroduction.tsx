import { getProgramEndDate, type ProgramType, WEEK_NUMBERS } from '@psolace/core/programs';
import type { ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { Section } from '@/components/ui/Section';
import { useToday } from '@/hooks/use-today';
import { useTranslation } from '@/hooks/use-translation';
import { guides } from '@/i18n/en/guides';
import { formatDay } from '@/i18n/format';

import { PROGRAM_ICONS } from './program-icons';
import { ProgramBanner } from './ProgramBanner';
import { WeekMarker } from './WeekMarker';

interface ProgramIntroductionProps {
  type: ProgramType;
  /** What the user must see before starting, shown above the outline. */
  children: ReactNode;
}

export function ProgramIntroduction({ type, children }: ProgramIntroductionProps): ReactNode {
  const { t } = useTranslation('programs');
  const today = useToday();

  return (
    <>
      <ProgramBanner icon={PROGRAM_ICONS[type]} />
      <AppText>{t(`types.${type}.description`)}</AppText>
      {children}
      <Section title={t('sections.outline')}>
        <ListCard>
          <ListRow
            icon="calendar-outline"
            title={t('start.dates', { endDate: formatDay(getProgramEndDate(today), today) })}
            subtitle={t('start.datesDescription')}
          />
          <ListRow
            icon="book-outline"
            title={t('start.routine')}
            subtitle={t('start.routineDescription')}
          />
          <ListRow
            icon="create-outline"
            title={t('extraQuestions')}
            subtitle={t(`types.${type}.questions`)}
          />
        </ListCard>
      </Section>
      <Section title={t('sections.weeks')}>
        <ListCard>
          {WEEK_NUMBERS.map((weekNumber) => (
            <ListRow
              key={weekNumber}
              leading={<WeekMarker weekNumber={weekNumber} />}
              title={guides[type][weekNumber].title}
              subtitle={guides[type][weekNumber].summary}
            />
          ))}
        </ListCard>
      </Section>
    </>
  );
}
