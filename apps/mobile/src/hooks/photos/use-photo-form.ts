import {
  editCaptureTime,
  getCaptureClockTime,
  type PhotoDetails,
  photoFormSchema,
  type PhotoFormValues,
} from '@psolace/core/photos';
import type { Control } from 'react-hook-form';

import { useSchemaForm } from '@/hooks/use-schema-form';
import { useTranslation } from '@/hooks/use-translation';

interface PhotoForm {
  control: Control<PhotoFormValues>;
  isDirty: boolean;
  /** Calls `onValid`, or shows each error beside its field. */
  submitForm: (onValid: (details: PhotoDetails) => void) => Promise<void>;
}

export function usePhotoForm(initialDetails: PhotoDetails): PhotoForm {
  const { t } = useTranslation('photos');
  const { control, formState, handleSubmit, setError } = useSchemaForm(photoFormSchema, {
    date: initialDetails.date,
    time: getCaptureClockTime(initialDetails),
    caption: initialDetails.caption,
  });

  return {
    control,
    isDirty: formState.isDirty,
    submitForm: (onValid) =>
      handleSubmit((values) => {
        const captureTime = editCaptureTime(initialDetails, values, new Date());
        if (captureTime) onValid({ ...captureTime, caption: values.caption });
        else setError('time', { message: t('details.futureTime') });
      })(),
  };
}
