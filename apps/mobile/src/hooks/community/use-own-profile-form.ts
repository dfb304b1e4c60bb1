import type { UseQueryResult } from '@tanstack/react-query';
import type { UseFormReturn } from 'react-hook-form';

import {
  profileFormSchema,
  type ProfileFormValues,
  type PublicProfileFields,
} from '@/api/input-schemas';
import type { OwnProfile } from '@/api/types';
import { findDraft } from '@/db/repositories/key-value';
import { useDiarySnapshot } from '@/hooks/use-diary-query';
import { useFormDraft } from '@/hooks/use-form-draft';
import { useProfile } from '@/hooks/use-profile';
import { useSchemaForm } from '@/hooks/use-schema-form';
import { PROFILE_DRAFT_KEY } from '@/services/community-profile';

interface OwnProfileForm {
  form: UseFormReturn<ProfileFormValues, unknown, PublicProfileFields>;
  storedValues: ProfileFormValues;
}

export function useOwnProfileDraft(): UseQueryResult<ProfileFormValues | null> {
  return useDiarySnapshot([PROFILE_DRAFT_KEY], (database) =>
    findDraft<ProfileFormValues>(database, PROFILE_DRAFT_KEY),
  );
}

/** A first profile starts from the diary's name and diagnosis, never from the sign-in address. */
export function useOwnProfileForm(
  profile: OwnProfile | null,
  draft: ProfileFormValues | null,
): OwnProfileForm {
  const diaryProfile = useProfile();
  const { displayName, diagnosis } = profile ?? diaryProfile;
  const email = profile?.email ?? '';
  const storedValues = {
    displayName,
    diagnosis,
    bio: profile?.bio ?? '',
    email,
    isEmailShown: email !== '',
  };

  const form = useSchemaForm(profileFormSchema, draft ?? storedValues);
  useFormDraft(form, PROFILE_DRAFT_KEY);
  return { form, storedValues };
}
