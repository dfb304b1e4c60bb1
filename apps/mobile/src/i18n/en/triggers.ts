export const triggers = {
  title: 'Possible triggers',
  sentences: {
    patient: 'Your symptoms tend to be {{amount}} higher {{delay}} {{day}}.',
    doctor: 'Symptoms tend to be {{amount}} higher {{delay}} {{day}}.',
  },
  amounts: {
    slight: 'slightly',
    half: 'about half a point',
    points_one: 'about {{points}} point',
    points_other: 'about {{points}} points',
  },
  delays: {
    sameDay: 'on',
    oneDay: 'the day after',
    twoDays: 'two days after',
    threeDays: 'three days after',
    fourDays: 'four days after',
    fiveDays: 'five days after',
    sixDays: 'six days after',
    oneWeek: 'a week after',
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
  caveat:
    'This is association, not cause: something else may lie behind both. Talk it over with your doctor before making a big change.',
  searching: {
    title: 'Looking for patterns',
    message: 'Checking stress, sleep, lifestyle and tags in your last 12 months.',
  },
  none: {
    title: 'No clear pattern found',
    tooFewDaysTitle: 'Too early to tell',
    tooFewDays:
      'More days would help. The search needs at least {{minDayCount}} days with stress, sleep, lifestyle or tags filled in, and you have {{dayCount}}.',
    moreDaysHelp:
      'Nothing you track stands out from chance in {{dayCount}} days. More days would help: a real pattern often takes three or four months to show.',
    enoughDays:
      'Nothing you track stands out from chance in {{dayCount}} days. More days would only help to find a small effect, or something that happens rarely.',
  },
  method:
    'The search allows for your recent symptom level, slow trends and weekends. The plain r does not, so it can look small even where there is a pattern.',
  rangePicker: 'Period',
  ranges: { all: 'All searched days', eightWeeks: 'Last 8 weeks' },
  missing: {
    title: 'This pattern no longer stands out',
    message: 'Patterns are checked again whenever your diary changes.',
    action: 'Go back',
  },
  chartTitle: 'Possible trigger',
} as const;
