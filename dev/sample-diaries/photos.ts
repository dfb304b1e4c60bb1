import type { SampleContext } from './sample-context';

export async function insertSamplePhotos(_context: SampleContext): Promise<void> {}
