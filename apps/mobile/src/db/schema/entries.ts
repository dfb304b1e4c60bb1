import type { DailyEntry, HighImpactSite, JointId } from '@psolace/core/entries';
import { integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { recordColumns } from './columns';

export const dailyEntries = sqliteTable('daily_entries', {
  ...recordColumns,
  date: text('date').notNull().unique(),
  programRunId: text('program_run_id'),

  redness: integer('redness').notNull(),
  scaling: integer('scaling').notNull(),
  itching: integer('itching').notNull(),
  skinPain: integer('skin_pain').notNull(),
  jointPain: integer('joint_pain').notNull(),
  nailChanges: integer('nail_changes', { mode: 'boolean' }).notNull(),
  jointSwelling: integer('joint_swelling', { mode: 'boolean' }).notNull(),
  swollenJoints: text('swollen_joints', { mode: 'json' }).$type<JointId[]>().notNull(),

  mood: integer('mood'),
  stress: integer('stress'),
  sleepHours: real('sleep_hours'),
  sleepQuality: integer('sleep_quality'),

  alcoholUnits: integer('alcohol_units'),
  exerciseMinutes: integer('exercise_minutes'),
  smoked: integer('smoked', { mode: 'boolean' }),
  dietNote: text('diet_note'),
  triggerTags: text('trigger_tags', { mode: 'json' }).$type<string[]>().notNull(),

  handprints: text('handprints', { mode: 'json' }).$type<DailyEntry['handprints']>(),
  bodySurfaceAreaPercent: real('body_surface_area_percent'),
  highImpactSites: text('high_impact_sites', { mode: 'json' }).$type<HighImpactSite[]>(),

  morningStiffnessMinutes: integer('morning_stiffness_minutes'),
  fatigue: integer('fatigue'),
  dactylitis: integer('dactylitis', { mode: 'boolean' }),
  heelPain: integer('heel_pain', { mode: 'boolean' }),
  lowBackPain: integer('low_back_pain', { mode: 'boolean' }),

  sideEffects: text('side_effects'),
  note: text('note'),
});
