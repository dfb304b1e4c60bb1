export { findTriggerPatterns } from './find-trigger-patterns';
export {
  TRIGGER_MIN_ENTRY_COUNT,
  TRIGGER_RELIABLE_ENTRY_COUNT,
  TRIGGER_WINDOW_DAYS,
} from './limits';
export type { TriggerEntry, TriggerPattern } from './trigger-pattern';
