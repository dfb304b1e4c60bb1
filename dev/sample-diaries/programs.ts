import type { SampleContext } from './sample-context';

export async function insertSamplePrograms(_context: SampleContext): Promise<void> {}
