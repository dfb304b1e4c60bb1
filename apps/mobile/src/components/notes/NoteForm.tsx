import { NOTE_MAX_LENGTH } from '@psolace/core/notes';
import type { ReactNode } from 'react';
import { FormProvider, useController } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import { Button } from '@/components/ui/Button';
import { DateField } from '@/components/ui/DateField';
import { DraftNotice } from '@/components/ui/DraftNotice';
import { FormTextField } from '@/components/ui/FormTextField';
import { SaveButton } from '@/components/ui/SaveButton';
import { Screen } from '@/components/ui/Screen';
import type { ScreenHeaderProps } from '@/components/ui/ScreenHeader';
import { CONTROL_HEIGHT } from '@/constants/layout';
import { useDeleteNote, useNoteForm, useSaveNote } from '@/hooks/notes/use-note-form';
import { useTranslation } from '@/hooks/use-translation';
import { getNoteDraftKey, type NoteFormData } from '@/services/notes';

const MIN_TEXT_HEIGHT = 3 * CONTROL_HEIGHT;
const MAX_TEXT_HEIGHT = 5 * CONTROL_HEIGHT;

interface NoteFormProps {
  header: ScreenHeaderProps;
  formData: NoteFormData;
}

export function NoteForm({ header, formData }: NoteFormProps): ReactNode {
  const { t } = useTranslation('notes');
  const { fontScale } = useWindowDimensions();
  const { note, draft } = formData;
  const { form, maxDate, storedValues } = useNoteForm(formData);
  const date = useController({ control: form.control, name: 'date' });
  const saveMutation = useSaveNote(note);
  const deleteMutation = useDeleteNote();

  return (
    <FormProvider {...form}>
      <Screen
        {...header}
        footer={
          <SaveButton
            status={saveMutation.status}
            onPress={form.handleSubmit((values) => saveMutation.mutate(values))}
          />
        }
      >
        {draft && <DraftNotice draftKey={getNoteDraftKey(note)} storedValues={storedValues} />}
        <DateField
          label={t('editor.date')}
          value={date.field.value}
          maxDate={maxDate}
          error={date.fieldState.error?.message}
          onChange={date.field.onChange}
        />
        <FormTextField
          control={form.control}
          name="text"
          label={t('editor.text')}
          placeholder={t('editor.placeholder')}
          lengthLimit={NOTE_MAX_LENGTH}
          autoFocus={note === null}
          multiline
          // Long text scrolls inside the field, which keeps its error and counter in view.
          style={{
            minHeight: Math.min(MIN_TEXT_HEIGHT * fontScale, MAX_TEXT_HEIGHT),
            maxHeight: MAX_TEXT_HEIGHT,
          }}
        />
        {note && (
          <Button
            variant="danger"
            icon="trash-outline"
            label={t('editor.delete')}
            loading={deleteMutation.isPending || deleteMutation.isSuccess}
            onPress={() => deleteMutation.mutate(note)}
          />
        )}
      </Screen>
    </FormProvider>
  );
}
