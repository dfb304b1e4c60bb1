export const programResults = {
  sections: {
    periods: 'First against last two weeks',
    dlqi: 'Quality of life (DLQI)',
    questions: 'This program’s questions',
    guides: 'Read the guides again',
  },
  endedOnDay: 'Ended on day {{dayNumber}}',
  noEntries: 'No days were logged during this program, so there are no symptoms to compare.',
  periods: {
    first: 'First',
    last: 'Last',
    trends: { lower: 'Better', steady: 'Steady', higher: 'Worse' },
    basis:
      'Averages out of 10, from {{earlierDayCount}} logged days in the first two weeks and {{laterDayCount}} in the last two. A change of less than 1 point counts as steady.',
    missing:
      'A comparison needs at least four weeks, with 7 logged days in the first two weeks and 7 in the last two.',
  },
  course: {
    unknown: 'Skin and joints, day by day',
    lower: 'Your skin was calmer by the end',
    steady: 'Your skin stayed steady',
    higher: 'Your skin was worse by the end',
    flareDays_zero: 'No flare days',
    flareDays_one: '{{count}} flare day',
    flareDays_other: '{{count}} flare days',
  },
  dlqi: {
    better: 'Better by {{count}} points',
    worse: 'Worse by {{count}} points',
    steady: 'No meaningful change',
    explanation:
      'How much your skin affects your life, from 0 to 30. Doctors count a change of 4 points or more as meaningful.',
    single: 'A change needs two questionnaires from different days.',
    missing: 'The questionnaire was not filled in during this program.',
  },
  area: {
    title: 'Affected area went from {{first}}% to {{last}}%',
    unchanged: 'Affected area began and ended at {{last}}%',
    single: 'Affected area was {{last}}%',
    counts_one: 'From {{count}} handprint count',
    counts_other: 'From {{count}} handprint counts',
    missing: 'No handprints were counted during this program.',
    noSites: 'None',
  },
  stiffness: {
    title: 'Morning stiffness went from {{earlier}} to {{later}} minutes',
    unknown: 'Morning stiffness',
  },
  fatigue: {
    title: 'Fatigue went from {{earlier}} to {{later}} out of 10',
    unknown: 'Fatigue',
  },
  answers: {
    compared: 'Averages of the first and last two weeks',
    days_one: 'Answered on {{count}} day',
    days_other: 'Answered on {{count}} days',
    yesDays_one: 'On {{yesCount}} of {{count}} day answered',
    yesDays_other: 'On {{yesCount}} of {{count}} days answered',
    missing: 'The joint questions were not answered during this program.',
  },
  treatment: {
    doses: 'Doses during this program',
    deleted: '“{{name}}” was deleted, and its doses with it.',
  },
} as const;
