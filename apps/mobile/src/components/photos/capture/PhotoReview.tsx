import { IDENTITY_IMAGE_EDIT } from '@psolace/core/photos';
import { type ReactNode, useState } from 'react';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useNewPhotoForm } from '@/hooks/photos/use-new-photo-form';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useTranslation } from '@/hooks/use-translation';
import type { LoadedImage } from '@/services/photos/load-image';
import type { PhotoTarget } from '@/store/photo-request';

import { CropStep } from './CropStep';
import { DetailsStep } from './DetailsStep';

interface PhotoReviewProps {
  target: PhotoTarget;
  image: LoadedImage;
  onDiscard: () => void;
}

/** The crop and details steps. Going back and forth between them keeps the input of both. */
export function PhotoReview({ target, image, onDiscard }: PhotoReviewProps): ReactNode {
  const { t } = useTranslation('photos');
  const [step, setStep] = useState<'crop' | 'details' | 'confirmDiscard'>('crop');
  const [edit, setEdit] = useState(IDENTITY_IMAGE_EDIT);
  const form = useNewPhotoForm(target.bodyPoint, image, edit);

  function handleBack(): void {
    if (form.isSaving) return;
    if (step === 'details') setStep('crop');
    else if (form.isDirty) setStep('confirmDiscard');
    else onDiscard();
  }
  useHardwareBack(handleBack);

  if (step === 'details') {
    return (
      <DetailsStep
        image={image}
        edit={edit}
        form={form}
        isNewPoint={target.isNewPoint}
        onBack={handleBack}
      />
    );
  }
  return (
    <>
      <CropStep
        image={image}
        edit={edit}
        onChange={setEdit}
        onRetake={handleBack}
        onAccept={() => setStep('details')}
      />
      <ConfirmSheet
        destructive
        visible={step === 'confirmDiscard'}
        title={t('crop.discardTitle')}
        message={t('crop.discardMessage')}
        confirmLabel={t('crop.discard')}
        onConfirm={onDiscard}
        onClose={() => setStep('crop')}
      />
    </>
  );
}
