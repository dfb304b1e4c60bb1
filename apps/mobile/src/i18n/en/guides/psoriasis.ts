import type { ProgramGuides } from './guide';

export const psoriasisGuides: ProgramGuides = {
  1: {
    title: 'Your starting point',
    summary: 'What is going on in your skin, and how to put a number on it.',
    sections: [
      {
        heading: 'Skin in a hurry',
        body: 'Skin normally renews itself in three to four weeks. In psoriasis, an overactive immune system cuts that to a few days, so new cells pile up into raised, scaly patches called plaques. Nobody can catch it from you, and it has nothing to do with being clean. It tends to come in waves, which is why one look at one appointment can miss most of the story.',
      },
      {
        heading: 'Make the scale your own',
        body: 'There is no correct score. What counts is that your 5 this week means the same as your 5 next month. Rate the worst of the past 24 hours, at about the same time each day. On brown or black skin, count purple, brown or darker patches as redness. These anchors may help:',
        listItems: [
          '1 to 3: it is there, but you forget about it for hours.',
          '4 to 6: it keeps pulling at your attention.',
          '7 to 10: it changes what you do, or keeps you awake.',
        ],
      },
      {
        heading: 'Measure with your hand',
        body: 'Your whole hand, with the fingers together, covers about 1% of your skin. Picture sliding all the patches on your arms into one place, and count how many hands would hide them. Then do your head, trunk and legs. Under 3% is usually called mild, 3 to 10% moderate and over 10% severe. Those words describe the area only, not how hard it is to live with. A rough count once a week is plenty, and a missed day in the diary spoils nothing.',
      },
    ],
    appointmentQuestion: 'Which type of psoriasis do I have, and how does it usually behave?',
  },
  2: {
    title: 'Photos that show change',
    summary: 'How to take pictures that you and your doctor can really compare.',
    sections: [
      {
        heading: 'Why bother',
        body: 'Skin changes too slowly to notice in the mirror, and it has a habit of looking its best on the day of an appointment. A dated photo solves both problems. You do not need to cover your whole body. Choose two or three spots: the one that bothers you most, one that is typical, and any that is new.',
      },
      {
        heading: 'Keep everything else the same',
        body: 'A change of light can make a plaque look better or worse than any treatment would. Settle on a routine and repeat it each week:',
        listItems: [
          'Stand by the same window in daylight, out of direct sun, with the flash off.',
          'Hold the phone square to the skin, at the same distance, against a plain background.',
          'Include some clear skin around the patch, and a landmark such as your elbow or a mole.',
          'Take it before washing or putting anything on. Water and cream hide scale for a while.',
          'Ask someone to help with your back and scalp, and part the hair to show the skin.',
        ],
      },
      {
        heading: 'What to look for',
        body: 'Compare pictures that are a few weeks apart, not one day with the next. Look at the size of the patch, how thick it seems and how much scale it has. A plaque that is settling often flattens first, and may clear from the middle outwards. It can leave a flat mark that is paler or darker than the skin around it, especially on darker skin. That mark is not usually a scar, though it can take months to fade. Photograph the good weeks too: they show what is possible.',
      },
    ],
    appointmentQuestion: 'Is this patch still active, or is it only a mark left behind?',
  },
  3: {
    title: 'Breaking the itch cycle',
    summary: 'Why scratching brings more itch, and three things to try instead.',
    sections: [
      {
        heading: 'Why scratching backfires',
        body: 'For many people the itch is the worst part of psoriasis, and it can feel more like burning or stinging. Scratching drowns it out for a moment with mild pain. But it also damages the surface, which stirs up inflammation, which itches more. Injured skin can even grow a new plaque, typically 10 to 14 days later. Scratching is a reflex, not a lack of willpower, so swapping it for something else works better than trying to stop.',
      },
      {
        heading: 'Three things to try instead',
        body: 'The urge often peaks and passes within a few minutes. People with psoriasis say these help them through it:',
        listItems: [
          'Cool it. Hold a cool, damp cloth on the spot. Cold competes with the itch signal.',
          'Press it. Lay your palm flat on the patch and push gently for a slow count of thirty.',
          'Busy your hands. Keep something to hold wherever you scratch without thinking, such as the sofa or your desk.',
        ],
      },
      {
        heading: 'Why nights are worse',
        body: 'In the evening your skin is warmer and drier, and there is less to distract you. Long hot showers, heated rooms and rough wool add to it. A cooler bedroom, light cotton layers and short nails make a difference for many people. This week, log your sleep beside your itch score. Losing sleep to itch is a real symptom, and one that a doctor cannot see by looking at your skin. “It woke me four nights out of seven” says far more than “it itches”.',
      },
    ],
    appointmentQuestion: 'Itch is a big part of this for me. Can we talk about it on its own?',
  },
  4: {
    title: 'Looking for triggers',
    summary: 'The cause of a flare is often weeks back. Here is where to look.',
    sections: [
      {
        heading: 'Think weeks, not hours',
        body: 'When skin flares, it is natural to blame last night’s dinner. But psoriasis reacts slowly, and by then the real prompt may be long forgotten. These delays are typical:',
        listItems: [
          'A cut, graze, tattoo or sunburn: 10 to 14 days.',
          'A new medicine: 2 to 3 weeks.',
          'An infection, often of the throat: 2 to 6 weeks.',
          'A stressful time: up to about 4 weeks.',
        ],
      },
      {
        heading: 'Write it down when it happens',
        body: 'Tag the day you catch a cold or scrape your knee, even if your skin is fine. Alcohol, smoking and cold, dry weather are linked with worse psoriasis too, but they tend to work in the background. To see whether they matter for you, the diary needs the days without them as well. So enter a zero on a day with no alcohol: a question left blank is left out of the graphs.',
      },
      {
        heading: 'Be a careful detective',
        body: 'Two lines that rise together do not prove that one caused the other. Stress may worsen your skin, bad skin may raise your stress, or a hard winter may do both. Once is a coincidence, and a pattern that keeps returning is worth mentioning. Be wary of cutting out foods on a hunch, and if you suspect a medicine, take that to whoever prescribed it before you change anything. Plenty of flares have no trigger that anyone can find. A flare does not mean you did something wrong.',
      },
    ],
    appointmentQuestion: 'Could any of my other medicines be affecting my skin?',
  },
  5: {
    title: 'Small areas, big impact',
    summary: 'Where psoriasis is can matter more than how much there is.',
    sections: [
      {
        heading: 'Places that count for more',
        body: 'Both palms together are a tiny share of your skin, yet cracks there can stop you working. Specialists treat some sites as important whatever their size:',
        listItems: [
          'Scalp and face, which are hard to hide. Check the hairline and behind your ears.',
          'Hands and feet, where splits make gripping and walking painful.',
          'Nails, which can pit, thicken, discolour or lift.',
          'Genitals and skin folds, where patches are often smooth, shiny and sore, with little scale.',
        ],
      },
      {
        heading: 'Saying the awkward part',
        body: 'Genital psoriasis is common. It is not an infection, and it cannot pass to a partner. It often goes unmentioned, because patients wait to be asked and doctors do not always look. One sentence is enough: “I also have it in a private area.” You can ask for a chaperone, or simply point to your diary. Your doctor will have heard it many times before.',
      },
      {
        heading: 'Your halfway check',
        body: 'This week the quality-of-life questionnaire, the DLQI, comes round again. Its ten questions cover what a handprint count misses: clothes, work, sport, relationships and the bother of treatment. Answer for the past seven days, without looking at last time. Take care with “Not relevant”. If you gave up swimming because of your skin, then sport is very relevant, and skipping the question would make things look better than they are. A change of four points or more, in either direction, is the size that doctors consider meaningful.',
      },
    ],
    appointmentQuestion: 'Does it change anything that I have it in these places?',
  },
  6: {
    title: 'Stress, mood and other people',
    summary: 'Skin and feelings affect each other. Both belong in your record.',
    sections: [
      {
        heading: 'It runs both ways',
        body: 'Stress is one of the triggers people report most, and living with sore, visible skin is stressful in itself. That does not put psoriasis in your head, or make a flare your fault for failing to relax. You cannot remove stress, but you can notice it sooner. This week, rate it each day and add a few words about what lay behind a high number. Notice what brings it down as well: a walk, a phone call, ten quiet minutes.',
      },
      {
        heading: 'Have an answer ready',
        body: 'Stares and questions sting less when you do not have to think on the spot. Most come from not knowing. Pick a line that sounds like you, and say it aloud once or twice:',
        listItems: [
          'For a stranger: “It’s psoriasis. You can’t catch it.” Then change the subject.',
          'For a hairdresser: “I have psoriasis on my scalp, so please go gently.”',
          'For a miracle cure: “Thanks, I’m working on it with my doctor.”',
          'For any day you like: “I’d rather not talk about it.”',
        ],
      },
      {
        heading: 'When it is more than a bad week',
        body: 'Depression and anxiety are more common in people with psoriasis, even when the patches are small. If you have felt low most days for two weeks, lost interest in things or started avoiding people, tell your doctor. It is part of the condition, and help exists. Patient organisations can put you in touch with people who know how it feels. If you have thoughts of harming yourself, talk to someone now: “When to get help”, below, has numbers to call.',
      },
    ],
    appointmentQuestion: 'This is affecting my mood. What support is there?',
  },
  7: {
    title: 'More than skin deep',
    summary: 'Why your joints, nails and heart deserve a look as well.',
    sections: [
      {
        heading: 'Keep an eye on your joints',
        body: 'Up to about one in three people with psoriasis develops psoriatic arthritis, often years after the skin begins. It can happen with very little psoriasis, and it is easily put down to age or an old injury. Finding it early helps to protect the joints. These signs are worth telling a doctor about:',
        listItems: [
          'Stiffness in the morning that lasts more than half an hour.',
          'A swollen, tender joint, or a whole finger or toe puffed up like a sausage.',
          'Pain under or behind the heel that keeps coming back.',
          'Low back pain that is worse after rest and eases as you move.',
        ],
      },
      {
        heading: 'What nails can tell you',
        body: 'About half of people with psoriasis have nail changes: tiny dents, yellow-brown spots, crumbling, or a nail lifting from its bed. They are more common in those who also have arthritis, so doctors like to know. Look at all twenty in good light this week, and photograph any that have changed. Then open the joint questions in your daily entry. A row of “no” answers is useful too, because it dates anything that starts later.',
      },
      {
        heading: 'The rest of you',
        body: 'The inflammation behind psoriasis is not limited to the skin. High blood pressure, type 2 diabetes and heart disease are more common, particularly with severe psoriasis, and so is inflammation of the eye or bowel. More common does not mean inevitable. Blood pressure, cholesterol and blood sugar are quick to check, and it is worth knowing when yours were last done.',
      },
    ],
    appointmentQuestion: 'Should my joints, blood pressure and cholesterol be checked?',
  },
  8: {
    title: 'Ready for your check-up',
    summary: 'Turn eight weeks of entries into ten useful minutes.',
    sections: [
      {
        heading: 'Look back first',
        body: 'Open Overview and choose 8 weeks. Ignore single days and look at the drift: better, worse or much the same? Put your first and latest photos side by side, count your handprints once more and fill in the last DLQI. The measures may disagree. A smaller area with a higher DLQI could mean that psoriasis has moved somewhere that matters more, and that is worth saying.',
      },
      {
        heading: 'Prepare three sentences',
        body: 'Appointments are short, and “How have you been?” tends to get the answer “Fine, thanks.” Write your opening in a note, so that the important thing comes first:',
        listItems: [
          'How it has been: “I had nine flare days in eight weeks, and today is better than usual.”',
          'What bothers you most: “The itch on my scalp wakes me up.”',
          'What you hope for: “I would like to sleep through the night.”',
        ],
      },
      {
        heading: 'On the day',
        body: 'Make a Doctor Summary for these eight weeks and choose two or three photos, one of them from your worst day. Offer it at the start, on screen or as a PDF. Bring a list of everything you use, including things you buy yourself. Wear clothes that are easy to take off, and leave off nail polish and cover-up. Before you go, repeat the plan in your own words and ask who to contact if things get worse. When the program ends, your results page will be waiting under Programs, and the diary carries on. Even a few entries a week keep the picture alive.',
      },
    ],
    appointmentQuestion:
      'Looking at these eight weeks, is my psoriasis as well controlled as it could be?',
  },
};
