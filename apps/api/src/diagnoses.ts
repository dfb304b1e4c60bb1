export const DIAGNOSES = ['pso', 'psa', 'both'] as const;

export type Diagnosis = (typeof DIAGNOSES)[number];
