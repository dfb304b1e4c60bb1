import type { TipRepository, TipRow } from '../../src/repositories/community.js';
import { type Tip, tipSchema } from '../../src/schemas/community.js';
import { findProfile, isProfileVisible } from './profiles.js';
import {
  deleteRows,
  insertReport,
  selectFlagged,
  selectRange,
  type Tables,
  updateRow,
} from './tables.js';

export function createTipRepository(tables: Tables): TipRepository {
  const { tips, reports } = tables;

  function findTip(id: string): TipRow | undefined {
    return tips.find((tip) => tip.id === id);
  }

  function joinAuthor(tip: TipRow): Tip {
    const author = findProfile(tables, tip.authorId);
    return tipSchema.parse({
      ...tip,
      authorName: author?.displayName,
      authorDiagnosis: author?.diagnosis,
    });
  }

  function isTipVisible(viewerId: string, tip: TipRow): boolean {
    return (
      !tip.hidden &&
      isProfileVisible(tables, viewerId, tip.authorId) &&
      !reports.some((report) => report.targetId === tip.id && report.reporterId === viewerId)
    );
  }

  return {
    insert(tip) {
      if (findTip(tip.id)) return Promise.resolve(false);
      const sequence = ++tables.lastSequence;
      tips.push({ ...tip, sequence, reportCount: 0, hidden: false, editedAt: null });
      return Promise.resolve(true);
    },
    findById(id) {
      const tip = findTip(id);
      return Promise.resolve(tip && joinAuthor(tip));
    },
    listVisible(viewerId, range, authorId) {
      const rows = tips
        .filter((tip) => authorId === undefined || tip.authorId === authorId)
        .filter((tip) => isTipVisible(viewerId, tip));
      return Promise.resolve(selectRange(rows, range, joinAuthor));
    },
    update(id, changes) {
      updateRow(findTip(id), changes);
      return Promise.resolve();
    },
    delete(id) {
      deleteRows(tips, (tip) => tip.id === id);
      deleteRows(reports, (report) => report.targetId === id);
      return Promise.resolve();
    },
    addReport(id, reporterId, hideThreshold) {
      const tip = findTip(id);
      if (tip && insertReport(tables, id, reporterId)) {
        tip.reportCount += 1;
        tip.hidden ||= tip.reportCount >= hideThreshold;
      }
      return Promise.resolve();
    },
    listFlagged: () => Promise.resolve(selectFlagged(tips)),
    updateModeration: (id, changes) => Promise.resolve(updateRow(findTip(id), changes)),
  };
}
