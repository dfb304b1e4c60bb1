import type { BlockRepository } from '../../src/repositories/community.js';
import { deleteRows, selectRange, type Tables } from './tables.js';

export function hasBlock({ blocks }: Tables, blockerId: string, blockedId: string): boolean {
  return blocks.some((block) => block.blockerId === blockerId && block.blockedId === blockedId);
}

export function createBlockRepository(tables: Tables): BlockRepository {
  const { blocks } = tables;
  return {
    insert(block) {
      if (!hasBlock(tables, block.blockerId, block.blockedId)) {
        blocks.push({ ...block, sequence: ++tables.lastSequence });
      }
      return Promise.resolve();
    },
    list(blockerId, range) {
      const rows = blocks.filter((block) => block.blockerId === blockerId);
      return Promise.resolve(
        selectRange(rows, range, (row) => ({
          userId: row.blockedId,
          displayName: row.displayName,
        })),
      );
    },
    delete(blockerId, blockedId) {
      deleteRows(blocks, (block) => block.blockerId === blockerId && block.blockedId === blockedId);
      return Promise.resolve();
    },
  };
}
