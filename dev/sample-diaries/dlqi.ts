import type { SampleContext } from './sample-context';

export async function insertSampleDlqiResponses(_context: SampleContext): Promise<void> {}
