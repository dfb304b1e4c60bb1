import { countDaysBetween, type DateRange, type LocalDate } from '../dates';
import { calculateSymptomScore, type FlareReason, getFlareReason } from '../entries';
import type { SymptomEntry } from './entry-series';

/** The most calm or unlogged days that can lie between two flare days of one episode. */
const MAX_EPISODE_GAP_DAYS = 2;

/** The range runs from the episode's first flare day to its last. */
export interface FlareEpisode extends DateRange {
  flareDayCount: number;
  peakScore: number;
  /** The distinct reasons of its flare days, in order of first occurrence. */
  reasons: FlareReason[];
}

export function listFlareDates(entries: readonly SymptomEntry[]): LocalDate[] {
  return entries.filter((entry) => getFlareReason(entry) !== null).map((entry) => entry.date);
}

/** Groups the flare days of `entries` (oldest first) into episodes. */
export function findFlareEpisodes(entries: readonly SymptomEntry[]): FlareEpisode[] {
  const episodes: FlareEpisode[] = [];
  for (const entry of entries) {
    const reason = getFlareReason(entry);
    if (reason === null) continue;

    const score = calculateSymptomScore(entry);
    // `getFlareReason` names only the score on a day that has both reasons.
    const reasons = new Set<FlareReason>(
      entry.jointSwelling ? [reason, 'jointSwelling'] : [reason],
    );
    const episode = episodes.at(-1);
    if (episode && countDaysBetween(episode.endDate, entry.date) - 1 <= MAX_EPISODE_GAP_DAYS) {
      episode.endDate = entry.date;
      episode.flareDayCount += 1;
      episode.peakScore = Math.max(episode.peakScore, score);
      episode.reasons = [...new Set([...episode.reasons, ...reasons])];
    } else {
      episodes.push({
        startDate: entry.date,
        endDate: entry.date,
        flareDayCount: 1,
        peakScore: score,
        reasons: [...reasons],
      });
    }
  }
  return episodes;
}
