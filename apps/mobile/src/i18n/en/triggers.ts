export const triggers = {
  title: 'Possible triggers',
  sentences: {
    patient: 'Your symptoms tend to be {{amount}} higher {{delay}} {{day}}.',
    doctor: 'Symptoms tend to be {{amount}} higher {{delay}} {{day}}.',
  },
  amounts: {
    slight: 'slightly',
    half: 'about half a point',
    points_one: 'about {{count, number}} point',
    points_other: 'about {{count, number}} points',
  },
  delays: {
    0: 'on',
    1: 'the day after',
    2: 'two days after',
    3: 'three days after',
    4: 'four days after',
    5: 'five days after',
    6: 'six days after',
    7: 'a week after',
  },
  longDelay: 'about {{lagDays}} days after',
  days: {
    stress: 'a stressful day',
    alcoholUnits: 'a day with more alcohol than usual',
    smoked: 'a day with smoking',
    sleepHours: {
      less: 'a day with less sleep than usual',
      more: 'a day with more sleep than usual',
    },
    sleepQuality: {
      less: 'a day with worse sleep than usual',
      more: 'a day with better sleep than usual',
    },
    exerciseMinutes: {
      less: 'a day with less exercise than usual',
      more: 'a day with more exercise than usual',
    },
    tag: 'a day tagged “{{tag}}”',
  },
  medicineWarning: 'Do not stop a medicine without asking your doctor.',
  ownTagWarning: 'If this is a medicine, do not stop it without asking your doctor.',
  sampleSize: 'Based on {{sampleSize}} days',
  showChart: 'See the chart',
  caveat:
    'This is association, not cause: something else may lie behind both. Talk it over with your doctor before making a big change.',
  searching: 'Looking for patterns in your last 12 months…',
  none: {
    title: 'No clear pattern found',
    tooFewDays:
      'More days would help. The search starts at {{minEntryCount}} logged days, and you have {{entryCount}}.',
    noAnswers:
      'More days would help if you also fill in stress, sleep, lifestyle or tags. Those are what your symptoms are checked against.',
    moreDaysHelp:
      'Nothing stands out from chance in your {{entryCount}} logged days. More days would help: a real pattern often takes three or four months to show.',
    enoughDays:
      'Nothing you track stands out from chance in your {{entryCount}} logged days. That is enough for a large effect to show, so more days would only reveal a small one.',
  },
  chart: {
    title: 'Possible trigger',
  },
} as const;
