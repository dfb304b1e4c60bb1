import { useLocalSearchParams } from 'expo-router';

export type EntrySectionName = 'skinQuestions' | 'jointQuestions' | 'wellbeing' | 'lifestyle';

/** True when Daily Entry was opened with `name` as its `section` parameter. */
export function useIsTargetSection(name: EntrySectionName): boolean {
  return useLocalSearchParams().section === name;
}
