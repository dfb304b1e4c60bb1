import type { SampleContext } from './sample-context';

export async function insertSampleNotes(_context: SampleContext): Promise<void> {}
