import { type ScheduleDraft, scheduleDraftSchema } from '@psolace/core/treatments';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import * as v from 'valibot';

import { ChoiceList } from '@/components/ui/ChoiceList';
import { Section } from '@/components/ui/Section';
import { useTreatmentFormContext } from '@/hooks/treatments/use-treatment-form';
import { useTranslation } from '@/hooks/use-translation';
import type { EditorData } from '@/services/treatments/treatment-editor';

import { AnchorDateCard } from './AnchorDateCard';
import { DailyFields } from './DailyFields';
import { IntervalFields } from './IntervalFields';
import { SchedulePreview } from './SchedulePreview';
import { WeeklyFields } from './WeeklyFields';

const SCHEDULE_TYPES = ['daily', 'weekly', 'interval', 'asNeeded'] as const;

export function ScheduleSection({ editorData }: { editorData: EditorData }): ReactNode {
  const { t } = useTranslation(['schedules', 'common']);
  const { control } = useTreatmentFormContext();
  const { field, fieldState } = useController({ control, name: 'schedule' });
  const draft = field.value;
  const { success, output, issues = [] } = v.safeParse(scheduleDraftSchema, draft);
  const schedule = success ? output : undefined;
  const invalidPaths = fieldState.invalid
    ? issues.flatMap((issue) => v.getDotPath(issue) ?? [])
    : [];

  const updateDraft = (changes: Partial<ScheduleDraft>): void =>
    field.onChange({ ...draft, ...changes });
  const fieldsProps = { draft, invalidPaths, onChange: updateDraft };

  return (
    <Section title={t('title')}>
      <ChoiceList
        label={t('title')}
        options={SCHEDULE_TYPES.map((value) => ({
          value,
          label: t(`types.${value}.label`),
          description: t(`types.${value}.description`),
        }))}
        value={draft.type ?? undefined}
        error={invalidPaths.includes('type') ? t('common:validation.choice') : undefined}
        onChange={(type) => updateDraft({ type })}
      />
      {draft.type === 'daily' && <DailyFields {...fieldsProps} />}
      {draft.type === 'weekly' && <WeeklyFields {...fieldsProps} />}
      {draft.type === 'interval' && <IntervalFields {...fieldsProps} />}
      {draft.type && (
        <AnchorDateCard
          scheduleType={draft.type}
          earliestChangeDate={editorData.limits.minAnchorDate}
        />
      )}
      {schedule && schedule.type !== 'asNeeded' && (
        <SchedulePreview schedule={schedule} editorData={editorData} />
      )}
    </Section>
  );
}
