export const programResults = {
  sections: {
    periods: 'First against last two weeks',
    dlqi: 'Quality of life (DLQI)',
    questions: 'This program’s questions',
    guides: 'The guides are yours to keep',
  },
  adherence: 'Diary adherence {{percent}}%',
  adherenceExplanation: 'The share of days that you logged',
  ofDays_one: 'of {{count}} day',
  ofDays_other: 'of {{count}} days',
  change: '{{earlier}} → {{later}}',
  noEntries: 'No days were logged during this program, so there are no symptoms to compare.',
  periods: {
    trends: { lower: 'Better', steady: 'Steady', higher: 'Worse' },
    basis:
      'Averages out of 10, from {{earlierDayCount}} logged days in the first two weeks and {{laterDayCount}} in the last two. A change of less than 1 point counts as steady.',
    missing:
      'A comparison needs at least four weeks, with 7 logged days in the first two weeks and 7 in the last two.',
  },
  course: {
    name: 'Skin and joints, day by day',
    title: '{{skin}}, and {{joints}}',
    skin: {
      lower: 'Your skin got calmer',
      steady: 'Your skin was steady',
      higher: 'Your skin got worse',
    },
    joints: {
      lower: 'joint pain eased',
      steady: 'joint pain changed little',
      higher: 'joint pain got worse',
    },
    flareDays_zero: 'No flare days',
    flareDays_one: '{{count}} flare day',
    flareDays_other: '{{count}} flare days',
  },
  dlqi: {
    better: 'Better by {{points}} points',
    worse: 'Worse by {{points}} points',
    steady: 'No meaningful change',
    explanation:
      'How much your skin affects your life, from 0 to 30. Doctors count a change of 4 points or more as meaningful.',
    noChangeTitle: 'Nothing to compare with',
    noChange: 'A comparison needs two questionnaires from different days.',
    missing: 'The questionnaire was not filled in during this program.',
  },
  area: {
    changed: 'Affected area went from {{first}}% to {{last}}%',
    unchanged_one: 'Affected area was {{last}}%',
    unchanged_other: 'Affected area began and ended at {{last}}%',
    counts_one: 'From {{count}} handprint count',
    counts_other: 'From {{count}} handprint counts',
    missing: 'No handprints were counted during this program.',
  },
  joints: {
    stiffness_one: 'Morning stiffness went from {{earlier}} to {{count}} minute',
    stiffness_other: 'Morning stiffness went from {{earlier}} to {{count}} minutes',
    fatigue: 'Fatigue went from {{earlier}} to {{later}} out of 10',
    comparedDays: 'Averages of the first and last two weeks. Answered on {{count}} days in all.',
    yesDays_one: 'Yes on {{yesCount}} of {{count}} day answered',
    yesDays_other: 'Yes on {{yesCount}} of {{count}} days answered',
    legend: 'A tall mark is a yes, a short one a no, and a gap a day without an answer.',
    answeredDays_one: 'Answered on {{count}} day',
    answeredDays_other: 'Answered on {{count}} days',
    missing: 'The joint questions were not answered during this program.',
  },
  treatment: {
    doses: 'Doses during this program',
    deleted: '“{{name}}” was deleted, and its doses with it.',
    noSideEffects: 'No side effects were noted during this program.',
  },
} as const;
