import type { BodyPoint, BodyPointDetails, ImageEdit, PhotoFormValues } from '@psolace/core/photos';
import type { Control } from 'react-hook-form';

import type { LoadedImage } from '@/services/photos/load-image';

import { useBodyPointForm } from './use-body-point-form';
import { usePhotoForm } from './use-photo-form';
import { useSavePhoto } from './use-photos';

export interface NewPhotoForm {
  photoControl: Control<PhotoFormValues>;
  pointControl: Control<BodyPointDetails>;
  isDirty: boolean;
  isSaving: boolean;
  hasSaveError: boolean;
  submitForm: () => Promise<unknown>;
}

export function useNewPhotoForm(
  bodyPoint: BodyPoint,
  image: LoadedImage,
  edit: ImageEdit,
): NewPhotoForm {
  const photoForm = usePhotoForm({ ...image.captureTime, caption: null });
  const pointForm = useBodyPointForm(bodyPoint);
  const { isDirty: isPointDirty, isSubmitting } = pointForm.formState;
  const { mutate, isPending, isSuccess, isError } = useSavePhoto();

  return {
    photoControl: photoForm.control,
    pointControl: pointForm.control,
    isDirty: photoForm.isDirty || isPointDirty,
    // A second press during validation or the closing transition would store a duplicate.
    isSaving: isSubmitting || isPending || isSuccess,
    hasSaveError: isError,
    submitForm: pointForm.handleSubmit((pointDetails) =>
      photoForm.submitForm((details) =>
        mutate({ image, edit, details, bodyPoint: { ...bodyPoint, ...pointDetails } }),
      ),
    ),
  };
}
