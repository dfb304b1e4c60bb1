import { EMPTY_ENTRY_DRAFT } from '@psolace/core/entries';
import { FREE_TEXT_MAX_LENGTH } from '@psolace/core/text';
import { type ReactNode, useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { JointQuestions } from '@/components/programs/JointQuestions';
import { SkinQuestions } from '@/components/programs/SkinQuestions';
import { EntryTreatmentQuestions } from '@/components/treatments/EntryTreatmentQuestions';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { DraftNotice } from '@/components/ui/DraftNotice';
import { FormTextField } from '@/components/ui/FormTextField';
import { Screen } from '@/components/ui/Screen';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { Section } from '@/components/ui/Section';
import { useDeleteEntry, useEntryForm } from '@/hooks/entries/use-entry-form';
import { useTranslation } from '@/hooks/use-translation';
import { type EntryFormData, getEntryDraftKey } from '@/services/entries';

import { EntryFooter } from './EntryFooter';
import { JointsSection } from './JointsSection';
import { LifestyleSection } from './LifestyleSection';
import { SectionAnchor } from './SectionAnchor';
import { SkinSection } from './SkinSection';
import { TagsSection } from './TagsSection';
import { WellbeingSection } from './WellbeingSection';

interface EntryFormProps {
  header: ScreenHeaderProps;
  formData: EntryFormData;
}

export function EntryForm({ header, formData }: EntryFormProps): ReactNode {
  const { t } = useTranslation('entry');
  const { date, entry, draft, previousEntry, programRun, isSkinAreaDue, usedTags } = formData;
  const form = useEntryForm(formData);
  const deleteMutation = useDeleteEntry();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);

  const scrollToSection = (offset: number): void => {
    // A new entry stays at the top, because its required ratings come first.
    if (entry) scrollRef.current?.scrollTo({ y: offset, animated: false });
  };

  return (
    <FormProvider {...form}>
      <Screen {...header} scrollRef={scrollRef} footer={<EntryFooter formData={formData} />}>
        {draft && (
          <DraftNotice
            draftKey={getEntryDraftKey(date)}
            storedValues={entry ?? EMPTY_ENTRY_DRAFT}
          />
        )}
        <SkinSection date={date} previousRatings={previousEntry} />
        <JointsSection previousRatings={previousEntry} />
        <SectionAnchor name="skinQuestions" onTargetLayout={scrollToSection}>
          <SkinQuestions isAsked={isSkinAreaDue} />
        </SectionAnchor>
        <SectionAnchor name="jointQuestions" onTargetLayout={scrollToSection}>
          <JointQuestions programRun={programRun} />
        </SectionAnchor>
        <EntryTreatmentQuestions date={date} programRun={programRun} />
        <SectionAnchor name="wellbeing" onTargetLayout={scrollToSection}>
          <WellbeingSection />
        </SectionAnchor>
        <SectionAnchor name="lifestyle" onTargetLayout={scrollToSection}>
          <LifestyleSection />
        </SectionAnchor>
        <TagsSection usedTags={usedTags} />
        <Section title={t('sections.note')}>
          <Card>
            <FormTextField
              control={form.control}
              name="note"
              label={t('fields.note')}
              placeholder={t('placeholders.note')}
              lengthLimit={FREE_TEXT_MAX_LENGTH}
              multiline
            />
          </Card>
        </Section>
        {entry && (
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('delete')}
            loading={deleteMutation.isPending}
            onPress={() => deleteMutation.mutate(entry)}
          />
        )}
      </Screen>
    </FormProvider>
  );
}
