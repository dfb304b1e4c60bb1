/** The ten items in the standard's order. `answers[index]` belongs to `DLQI_ITEMS[index]`. */
export const DLQI_ITEMS = [
  { id: 'symptoms', subscale: 'symptomsAndFeelings', allowsNotRelevant: false },
  { id: 'embarrassment', subscale: 'symptomsAndFeelings', allowsNotRelevant: false },
  { id: 'household', subscale: 'dailyActivities', allowsNotRelevant: true },
  { id: 'clothes', subscale: 'dailyActivities', allowsNotRelevant: true },
  { id: 'socialActivities', subscale: 'leisure', allowsNotRelevant: true },
  { id: 'sport', subscale: 'leisure', allowsNotRelevant: true },
  { id: 'work', subscale: 'workAndSchool', allowsNotRelevant: true },
  { id: 'relationships', subscale: 'personalRelationships', allowsNotRelevant: true },
  { id: 'sex', subscale: 'personalRelationships', allowsNotRelevant: true },
  { id: 'treatment', subscale: 'treatment', allowsNotRelevant: true },
] as const;

export type DlqiItem = (typeof DLQI_ITEMS)[number];
export type DlqiItemId = DlqiItem['id'];
export type DlqiSubscale = DlqiItem['subscale'];

/** An item's score from 0 to 3, or null for "Not relevant". */
export type DlqiAnswer = number | null;

export const DLQI_MAX_ITEM_SCORE = 3;
export const DLQI_MAX_TOTAL = DLQI_ITEMS.length * DLQI_MAX_ITEM_SCORE;
