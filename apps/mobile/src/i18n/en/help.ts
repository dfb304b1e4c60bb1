export const help = {
  title: 'When to get help',
  eyebrow: 'Warning signs',
  introduction:
    'Most flares are not dangerous. The few things on this page should not wait for your next appointment.',
  sections: {
    immediate: 'Get help now',
    sameDay: 'Get medical advice today',
    helplines: 'Someone to talk to, day or night',
  },
  signs: {
    skin: {
      title: 'Redness over nearly all your skin, or spreading blisters filled with pus',
      description:
        'There is often fever or shivering too. Darker skin may look purple or brown. Call your emergency number or go to an emergency department.',
    },
    breathing: {
      title: 'Struggling to breathe, or swelling of your lips, tongue or throat',
      description: 'This can be a serious allergic reaction. Call your emergency number.',
    },
    overdose: {
      title: 'You took more methotrexate than prescribed',
      description:
        'That includes taking a weekly dose on more than one day. Call a doctor, a poisons line or your emergency number at once, even if you feel well. Have the pack with you.',
    },
    selfHarm: {
      title: 'Thoughts of harming yourself or ending your life',
      description:
        'You do not have to face this alone. Tell someone you trust or call a helpline now. If you are in danger, call your emergency number.',
    },
    eye: {
      title: 'A painful red eye, or a change in your sight',
      description:
        'Psoriasis is linked with inflammation inside the eye. Contact a doctor or an urgent eye clinic, and mention your condition.',
    },
    joint: {
      title: 'One joint suddenly hot, swollen and very painful, or joint pain with fever',
      description:
        'This can be an infection and not a flare. Contact your doctor or the out-of-hours service.',
    },
    infection: {
      title: 'Fever, sore throat or breathlessness while on methotrexate or a biologic',
      description:
        'These medicines can make infections more serious. Contact your care team or the out-of-hours service, and say what you take. The same goes for unexplained bruising or bleeding, or yellow skin or eyes.',
    },
  },
  helplines: {
    samaritans: { description: 'Samaritans, UK and Ireland', phoneNumber: '116 123' },
    lifeline: { description: 'Suicide and crisis line, US and Canada', phoneNumber: '988' },
    call: 'Call {{phoneNumber}}',
    callFailed: 'The call did not start. You can dial {{phoneNumber}} from any phone.',
  },
  emergencyNumbers:
    'The emergency number is 999 in the UK, 112 in the EU, and 911 in the US and Canada.',
  disclaimer:
    'This list is not complete, and nobody monitors your diary. If you feel very unwell or are worried, ask a health professional.',
} as const;
