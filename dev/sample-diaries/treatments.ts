import type { SampleContext } from './sample-context';

export async function insertSampleTreatments(_context: SampleContext): Promise<void> {}
