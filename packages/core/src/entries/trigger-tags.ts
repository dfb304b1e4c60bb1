/** Stored in the same normalized form as the user's own tags, so typing one selects it. */
export const PRESET_TRIGGER_TAGS = [
  'infection',
  'skin injury',
  'sunburn',
  'cold weather',
  'new medicine',
] as const;
export type PresetTriggerTag = (typeof PRESET_TRIGGER_TAGS)[number];

export const TRIGGER_TAG_MAX_LENGTH = 30;
export const TRIGGER_TAG_MAX_COUNT = 20;

/** Tags that differ only in letter case, spacing or Unicode composition are one tag. */
export function normalizeTriggerTag(text: string): string {
  return text.normalize('NFC').trim().replace(/\s+/g, ' ').toLowerCase();
}

export function isPresetTriggerTag(tag: string): tag is PresetTriggerTag {
  return PRESET_TRIGGER_TAGS.some((presetTag) => presetTag === tag);
}
