let recordCount = 0;

/** Returns a unique `id` and a fixed `updatedAt`. */
export function buildStoredRecord(): { id: string; updatedAt: string } {
  recordCount += 1;
  return {
    id: `00000000-0000-4000-8000-${String(recordCount).padStart(12, '0')}`,
    updatedAt: '2027-01-01T12:00:00.000Z',
  };
}
