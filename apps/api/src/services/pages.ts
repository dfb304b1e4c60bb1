import type { Sequenced, SequenceRange } from '../repositories/community.js';
import type { Page, PageQuery } from '../schemas/pages.js';

export async function readPage<Item>(
  { cursor, limit }: PageQuery,
  listRows: (range: SequenceRange) => Promise<Sequenced<Item>[]>,
): Promise<Page<Item>> {
  const beforeSequence = cursor === undefined ? Number.MAX_SAFE_INTEGER : Number(cursor);
  // The extra row shows whether another page follows.
  const rows = await listRows({ beforeSequence, rowCount: limit + 1 });
  const cursorRow = rows.length > limit ? rows[limit - 1] : undefined;

  return {
    items: rows.slice(0, limit).map((row) => row.item),
    nextCursor: cursorRow ? String(cursorRow.sequence) : null,
  };
}
