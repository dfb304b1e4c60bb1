import { ApiError } from '../errors.js';
import type { Repositories } from '../repositories/index.js';
import type { Tip } from '../schemas/community.js';

const REPORT_HIDE_THRESHOLD = 3;

interface TipInput {
  id: string;
  text: string;
}

async function getTip({ tips }: Repositories, id: string): Promise<Tip> {
  const tip = await tips.findById(id);
  if (!tip) throw new ApiError('not_found');
  return tip;
}

async function getOwnTip(repositories: Repositories, userId: string, id: string): Promise<Tip> {
  const tip = await getTip(repositories, id);
  if (tip.authorId !== userId) {
    throw new ApiError('forbidden', { message: 'The tip belongs to another user.' });
  }
  return tip;
}

export async function editTip(
  repositories: Repositories,
  userId: string,
  { id, text }: TipInput,
): Promise<Tip> {
  const tip = await getOwnTip(repositories, userId, id);
  if (tip.text === text) return tip;

  const changes = { text, editedAt: new Date() };
  await repositories.tips.update(id, changes);
  return { ...tip, ...changes };
}

/** A retry with the same id leaves one tip, which has the text of the latest attempt. */
export async function postTip(
  repositories: Repositories,
  authorId: string,
  input: TipInput,
): Promise<Tip> {
  await repositories.tips.insert({ ...input, authorId, createdAt: new Date() });
  return editTip(repositories, authorId, input);
}

export async function deleteTip(
  repositories: Repositories,
  userId: string,
  id: string,
): Promise<void> {
  await getOwnTip(repositories, userId, id);
  await repositories.tips.delete(id);
}

export async function reportTip(
  repositories: Repositories,
  reporterId: string,
  id: string,
): Promise<void> {
  const tip = await getTip(repositories, id);
  if (tip.authorId === reporterId) {
    throw new ApiError('forbidden', { message: 'A user cannot report their own tip.' });
  }
  await repositories.tips.addReport(id, reporterId, REPORT_HIDE_THRESHOLD);
}
