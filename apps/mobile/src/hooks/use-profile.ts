import type { Profile, ProfileValues } from '@psolace/core/profile';
import type { UseMutationResult, UseQueryResult } from '@tanstack/react-query';
import { createContext } from 'react';

import { findProfile, updateProfile } from '@/db/repositories/profile';

import { useDiaryMutation } from './use-diary-mutation';
import { useDiaryQuery } from './use-diary-query';
import { useRequiredContext } from './use-required-context';

export const ProfileContext = createContext<Profile | null>(null);

/** The data is null until onboarding is complete. */
export function useProfileQuery(): UseQueryResult<Profile | null> {
  return useDiaryQuery(['profile'], findProfile);
}

/** The profile, on the screens after onboarding. */
export function useProfile(): Profile {
  return useRequiredContext(ProfileContext, 'ProfileContext');
}

export function useUpdateProfile(): UseMutationResult<void, Error, Partial<ProfileValues>> {
  return useDiaryMutation(updateProfile);
}
