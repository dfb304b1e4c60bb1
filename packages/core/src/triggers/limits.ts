/** The search covers this many days, ending at the latest entry. */
export const TRIGGER_WINDOW_DAYS = 365;

/** With fewer entries in the window, nothing is searched. */
export const TRIGGER_MIN_ENTRY_COUNT = 21;

/** From this many entries, the benchmark's trigger is found in 9 of 10 diaries. */
export const TRIGGER_RELIABLE_ENTRY_COUNT = 95;
