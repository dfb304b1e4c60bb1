/**
 * The official DLQI sentences are licensed by Cardiff University, so these are adapted. A licensee
 * replaces the text of this file and nothing else: see docs/dlqi.md.
 */
export const dlqiQuestions = {
  items: {
    symptoms: 'In the past week, how much did your skin itch, hurt, sting or feel sore?',
    embarrassment:
      'In the past week, how much did your skin make you feel embarrassed or self-conscious?',
    household:
      'In the past week, how much did your skin get in the way of shopping, housework or gardening?',
    clothes: 'In the past week, how much did your skin affect your choice of clothes?',
    socialActivities:
      'In the past week, how much did your skin affect your social life or what you do in your free time?',
    sport: 'In the past week, how much did your skin get in the way of doing sport?',
    work: 'In the past week, did your skin stop you from doing your work or studies?',
    relationships:
      'In the past week, how much did your skin cause trouble between you and your partner, close friends or family?',
    sex: 'In the past week, how much did your skin make your sex life difficult?',
    treatment:
      'In the past week, how much of a burden was treating your skin, such as the mess or the time it took?',
  },
  workFollowUp: 'How much of a problem was your skin while you worked or studied?',
  attribution:
    'Scored as the DLQI (Finlay and Khan). The wording is adapted, not the validated text.',
} as const;
