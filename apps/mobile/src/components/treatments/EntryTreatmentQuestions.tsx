import type { LocalDate } from '@psolace/core/dates';
import type { ProgramRun } from '@psolace/core/programs';
import { FREE_TEXT_MAX_LENGTH } from '@psolace/core/text';
import { getDoseItemKey } from '@psolace/core/treatments';
import { type ReactNode, useState } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Divider } from '@/components/ui/Divider';
import { FieldLabel } from '@/components/ui/FieldLabel';
import { FormTextField } from '@/components/ui/FormTextField';
import { QueryView } from '@/components/ui/QueryView';
import { Section } from '@/components/ui/Section';
import { useEntryFormContext } from '@/hooks/entries/use-entry-form';
import { useTreatmentDays } from '@/hooks/treatments/use-treatment-days';
import { useTranslation } from '@/hooks/use-translation';
import type { TreatmentDay } from '@/services/treatments/treatment-days';

import { AsNeededRow } from './doses/AsNeededRow';
import { DoseQuestion } from './doses/DoseQuestion';

interface EntryTreatmentQuestionsProps {
  date: LocalDate;
  programRun: ProgramRun | null;
}

export function EntryTreatmentQuestions({
  date,
  programRun,
}: EntryTreatmentQuestionsProps): ReactNode {
  const { t } = useTranslation(['doses', 'entry', 'treatments']);
  const { control, getValues } = useEntryFormContext();
  // Fixed at mount, so that clearing the text does not remove its field.
  const [hasStoredSideEffects] = useState(() => Boolean(getValues('sideEffects')));
  const query = useTreatmentDays(date);
  const days = query.data?.filter((day) => day.isInUse) ?? [];

  const isAsked = days.length > 0 || programRun?.type === 'my_treatment' || hasStoredSideEffects;
  if (!isAsked && !query.isError) return null;
  return (
    <Section title={t('entrySection')}>
      <Card gap="lg">
        <QueryView query={query} skeletonHeights={[70]}>
          {() => days.map((day) => <DayQuestions key={day.treatment.id} day={day} />)}
        </QueryView>
        {days.some((day) => day.items.length > 0) && (
          <AppText variant="caption" color="textSecondary">
            {t('savedAtOnce')}
          </AppText>
        )}
        {days.length > 0 && <Divider />}
        <FormTextField
          control={control}
          name="sideEffects"
          label={t('entry:fields.sideEffects')}
          placeholder={t('treatments:sideEffects.placeholder')}
          lengthLimit={FREE_TEXT_MAX_LENGTH}
          multiline
        />
      </Card>
    </Section>
  );
}

function DayQuestions({ day }: { day: TreatmentDay }): ReactNode {
  const { t } = useTranslation('doses');
  if (day.isAsNeeded) return <AsNeededRow day={day} />;
  if (day.items.length === 0) return <FieldLabel label={day.treatment.name} hint={t('notDue')} />;
  return day.items.map((item) => <DoseQuestion key={getDoseItemKey(item)} day={day} item={item} />);
}
