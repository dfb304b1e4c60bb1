import type { blocks, profiles, tips } from '../db/schema.js';
import type { Diagnosis } from '../diagnoses.js';
import type { BlockedUser, OwnProfile, PublicProfile, Tip } from '../schemas/community.js';

export type ProfileRow = typeof profiles.$inferSelect;
export type TipRow = typeof tips.$inferSelect;
export type BlockRow = typeof blocks.$inferSelect;

/** Selects up to `rowCount` rows whose sequence is below `beforeSequence`, newest first. */
export interface SequenceRange {
  beforeSequence: number;
  rowCount: number;
}

export interface Sequenced<Item> {
  sequence: number;
  item: Item;
}

interface ModerationMethods<Row> {
  /** The reported or hidden rows, most reported first. */
  listFlagged(): Promise<Row[]>;
  /** Returns false when no row has `id`. */
  updateModeration(id: string, changes: { hidden: boolean; reportCount?: 0 }): Promise<boolean>;
}

/**
 * A profile is visible to a viewer when it is published and not hidden, its user is not suspended,
 * and neither of the two blocks the other.
 */
export interface ProfileRepository extends ModerationMethods<ProfileRow> {
  /** Keeps the report count and the hidden flag of an existing profile. */
  upsert(profile: PublicProfile): Promise<void>;
  findByUserId(userId: string): Promise<OwnProfile | undefined>;
  findVisible(viewerId: string, userId: string): Promise<PublicProfile | undefined>;
  listVisible(
    viewerId: string,
    range: SequenceRange,
    diagnosis?: Diagnosis,
  ): Promise<Sequenced<PublicProfile>[]>;
  /** Counts one report per reporter. Returns false when the profile does not exist. */
  addReport(userId: string, reporterId: string): Promise<boolean>;
}

/** A tip is visible when its author's profile is, unless it is hidden or the viewer reported it. */
export interface TipRepository extends ModerationMethods<TipRow> {
  /** Returns false when the id is taken. */
  insert(tip: Pick<TipRow, 'id' | 'authorId' | 'text' | 'createdAt'>): Promise<boolean>;
  findById(id: string): Promise<Tip | undefined>;
  listVisible(viewerId: string, range: SequenceRange, authorId?: string): Promise<Sequenced<Tip>[]>;
  update(id: string, changes: Pick<TipRow, 'text' | 'editedAt'>): Promise<void>;
  delete(id: string): Promise<void>;
  /** Counts one report per reporter, and hides the tip when the count reaches `hideThreshold`. */
  addReport(id: string, reporterId: string, hideThreshold: number): Promise<void>;
}

export interface BlockRepository {
  /** Does nothing when the block exists. */
  insert(block: Omit<BlockRow, 'sequence'>): Promise<void>;
  list(blockerId: string, range: SequenceRange): Promise<Sequenced<BlockedUser>[]>;
  delete(blockerId: string, blockedId: string): Promise<void>;
}
