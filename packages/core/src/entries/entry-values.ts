import type { EntryValues } from './daily-entry';
import { BODY_REGIONS, type Symptom } from './entry-fields';

/** An entry being edited: its required symptoms may still be unset. */
export type EntryDraft = Omit<EntryValues, Symptom> & Record<Symptom, number | null>;

export const EMPTY_ENTRY_DRAFT: EntryDraft = {
  redness: null,
  scaling: null,
  itching: null,
  skinPain: null,
  jointPain: null,
  nailChanges: false,
  jointSwelling: false,
  swollenJoints: [],
  mood: null,
  stress: null,
  sleepHours: null,
  sleepQuality: null,
  alcoholUnits: null,
  exerciseMinutes: null,
  smoked: null,
  dietNote: null,
  triggerTags: [],
  handprints: null,
  highImpactSites: null,
  morningStiffnessMinutes: null,
  fatigue: null,
  dactylitis: null,
  heelPain: null,
  lowBackPain: null,
  sideEffects: null,
  note: null,
};

/** The fields that "Same symptoms as yesterday" copies. */
type SymptomValues = Pick<EntryValues, Symptom | 'nailChanges' | 'jointSwelling' | 'swollenJoints'>;

export function hasEntryChanges(draft: EntryDraft, storedValues: EntryDraft): boolean {
  return (Object.keys(EMPTY_ENTRY_DRAFT) as (keyof EntryDraft)[]).some(
    (name) => JSON.stringify(draft[name]) !== JSON.stringify(storedValues[name]),
  );
}

export function pickSymptomValues(source: SymptomValues): SymptomValues {
  return {
    redness: source.redness,
    scaling: source.scaling,
    itching: source.itching,
    skinPain: source.skinPain,
    jointPain: source.jointPain,
    nailChanges: source.nailChanges,
    jointSwelling: source.jointSwelling,
    swollenJoints: source.swollenJoints,
  };
}

export function calculateBodySurfaceAreaPercent(
  handprints: EntryValues['handprints'],
): number | null {
  return handprints && BODY_REGIONS.reduce((sum, region) => sum + handprints[region], 0);
}
