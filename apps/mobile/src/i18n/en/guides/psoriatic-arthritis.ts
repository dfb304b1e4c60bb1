import type { ProgramGuides } from './guide';

export const psoriaticArthritisGuides: ProgramGuides = {
  1: {
    title: 'Getting the whole picture',
    summary: 'What psoriatic arthritis can affect, and why pain is only part of it.',
    sections: [
      {
        heading: 'One condition, many patterns',
        body: 'In psoriatic arthritis, the immune system inflames joints and the places where tendons join bone. One person has a single swollen knee. Another has sore fingertips, a painful heel and a stiff back. It is different from wear and tear, it can start at any age, and it comes and goes. Skin and joints often flare at different times, so clear skin does not always mean quiet joints.',
      },
      {
        heading: 'Why your account matters',
        body: 'No single test shows how active it is, and blood results can be normal while joints are inflamed. Rheumatologists rely on what you tell them. This program adds the things they usually ask about to your daily entry:',
        listItems: [
          'How many minutes you were stiff after waking.',
          'How heavy your fatigue was, from 0 to 10.',
          'Whether a whole finger or toe was swollen.',
          'Whether you had pain in a heel or your lower back.',
        ],
      },
      {
        heading: 'Scoring pain you are used to',
        body: 'People who live with pain tend to play it down. It helps to score by what it stops you doing. From 1 to 3 you notice it but carry on. From 4 to 6 you do things differently or more slowly. From 7 up you give things up or lose sleep. Log the good days as well, or the record will look worse than your life is. The quality-of-life questionnaire this week, the DLQI, asks about skin only, so use a note for what your joints keep you from doing.',
      },
    ],
    appointmentQuestion: 'Which of my joints and tendons are affected at the moment?',
  },
  2: {
    title: 'Timing your mornings',
    summary: 'Why doctors ask how long stiffness lasts, and how to measure it.',
    sections: [
      {
        heading: 'A clue to inflammation',
        body: 'Inflamed joints seize up when they are still, and the night is the longest they stay still. Stiffness from wear and tear usually loosens within half an hour. Stiffness from inflammation often lasts longer, sometimes for hours. That is why almost every rheumatology visit includes the question “How long are you stiff in the morning?” Few people can answer it from memory.',
      },
      {
        heading: 'How to time it',
        body: 'You do not need a stopwatch. The nearest five or ten minutes is close enough, as long as you do it the same way:',
        listItems: [
          'Glance at the clock when you wake.',
          'Stop counting when you are as loose as you are going to get that day, even if some pain remains.',
          'Use one everyday test, such as making a fist, doing up a button or walking downstairs.',
          'Enter 0 on a morning without stiffness. A blank is left out of your results.',
        ],
      },
      {
        heading: 'Kinder mornings',
        body: 'Many people find that warmth and easy movement get them going: opening and closing the hands under the duvet, circling the ankles, a warm shower, a mug to hold. It also helps to move fiddly jobs to the evening, such as laying out clothes and packing a bag. If you can choose, put demanding things later in the day. Bear in mind that at an afternoon appointment your doctor sees you at your loosest. Your minutes show the part of the day that they miss, and a rise over several weeks says more than one bad morning.',
      },
    ],
    appointmentQuestion: 'How much morning stiffness would you want to hear about between visits?',
  },
  3: {
    title: 'A one-minute joint check',
    summary: 'How to tell a swollen joint from a sore one, from jaw to toes.',
    sections: [
      {
        heading: 'Sore and swollen are different',
        body: 'Rheumatologists count tender joints and swollen joints separately. Pain has many causes, while swelling points more directly to inflammation. It tends to feel soft or springy, and the joint may be warm. A hard, bony lump that never changes is usually something else. Swelling matters enough that this diary marks any day with it as a flare day, whatever your scores.',
      },
      {
        heading: 'Compare left with right',
        body: 'Psoriatic arthritis is often lopsided, so your other side is a handy guide. Go from top to bottom in the same order each time, and never force a movement:',
        listItems: [
          'Open your mouth wide, lift both arms, then straighten your elbows.',
          'Lay your hands side by side. Have the wrinkles over any joint smoothed out? Is a ring tighter?',
          'Make loose fists, and look for the dips between your knuckles.',
          'Check the hollows beside your kneecaps and ankle bones, then look at each toe.',
        ],
      },
      {
        heading: 'When the whole finger swells',
        body: 'Sometimes an entire finger or toe puffs up from base to tip. Doctors call this dactylitis, or a sausage digit, and it is one of the hallmarks of psoriatic arthritis. In a toe it is easily mistaken for a knock or a tight shoe. Swelling has often gone by the time of an appointment, so take a photo with both hands or both feet in the frame. One joint that suddenly turns hot, swollen and very painful is different: it can be an infection, and needs medical advice the same day.',
      },
    ],
    appointmentQuestion: 'Can you show me what swelling feels like in my own joints?',
  },
  4: {
    title: 'Heels, back and eyes',
    summary: 'Three things that may not feel like arthritis, but can belong to it.',
    sections: [
      {
        heading: 'Where tendons meet bone',
        body: 'Psoriatic arthritis often inflames the points where tendons and ligaments are anchored. This is called enthesitis. The classic places are the back of the heel and the sole, where the first steps of the day can feel like treading on a stone. It also turns up at the elbow, the kneecap, the side of the hip and the ribs. There may be nothing to see, so it is often taken for a sports injury. Note which side it is on, and whether you did anything that would explain it.',
      },
      {
        heading: 'Two kinds of back pain',
        body: 'Most back pain comes from strain, and eases with rest. Inflammation in the spine or pelvis tends to behave the other way round. Only a doctor can tell them apart, and these are the details they will want:',
        listItems: [
          'Did it creep up gradually, and has it lasted more than three months?',
          'Is it worse after rest, and better once you move?',
          'Does it wake you in the second half of the night?',
          'Is there a deep ache in a buttock, perhaps changing sides?',
        ],
      },
      {
        heading: 'Why eyes come into it',
        body: 'A small share of people with psoriatic arthritis get inflammation inside the eye, called uveitis. The eye turns red and painful, light may hurt and sight may blur. That needs medical advice the same day, because delay can harm your vision. Say that you have psoriatic arthritis, as the link is easy to miss. Lasting diarrhoea or blood in your stool is worth reporting too, since bowel inflammation belongs to the same family.',
      },
    ],
    appointmentQuestion: 'Could my heel or back pain be part of my arthritis?',
  },
  5: {
    title: 'Making sense of fatigue',
    summary: 'Why sleep does not fix it, and how pacing evens out the week.',
    sections: [
      {
        heading: 'More than being tired',
        body: 'Fatigue is a heaviness of body and mind that a good night does not clear. People with psoriatic arthritis often rank it just behind pain, yet it is invisible and easily left out of appointments. Inflammation can cause it directly. Pain, itch, broken sleep and low mood add to it. So can things that a doctor can test for, such as anaemia or a thyroid problem, which is one good reason to bring it up.',
      },
      {
        heading: 'Boom and bust',
        body: 'On a good day it is tempting to catch up on everything, and then spend two days paying for it. Look back through your entries: do the high fatigue scores follow your busiest days? Occupational therapists teach pacing to smooth this out:',
        listItems: [
          'Choose. Decide which one or two things matter today, and let something you enjoy be one of them.',
          'Spread. Put heavy jobs on different days, and cut big ones into pieces.',
          'Pause early. Take a short break before you need it, even when things are going well.',
          'Save effort. Sit to chop or iron, have shopping delivered, accept help.',
        ],
      },
      {
        heading: 'Putting it into words',
        body: '“I’m tired” invites the reply “Me too.” It works better to say what fatigue costs you: “After work I can cook or talk, but not both.” Add a line like that to your entry on a heavy day. You are now halfway through the program, so the DLQI comes round again as well. It checks whether your skin is adding to the load.',
      },
    ],
    appointmentQuestion: 'Could anything besides my arthritis be adding to my fatigue?',
  },
  6: {
    title: 'Moving with sore joints',
    summary: 'What activity does for joints, and how to find your own level.',
    sections: [
      {
        heading: 'Joints like to move',
        body: 'When moving hurts, keeping still feels like the safe choice. But joints stiffen without use, and the muscles that support them weaken, so the same stairs take more effort. Arthritis organisations agree that regular, gentle activity tends to help with stiffness, fatigue, sleep and mood. It is good for the heart too, which matters because heart disease is more common with psoriatic arthritis.',
      },
      {
        heading: 'What counts',
        body: 'It does not have to look like sport, and five minutes is worth logging. The best kind is the one you would do again tomorrow:',
        listItems: [
          'For stamina: walking, cycling, dancing or gardening.',
          'For suppleness: easy stretches, tai chi or gentle yoga.',
          'For strength: standing up from a chair a few times, or using a light resistance band.',
          'For sore feet and knees: moving in water, which carries your weight. Rinse afterwards, as chlorine dries the skin.',
        ],
      },
      {
        heading: 'Let the next morning tell you',
        body: 'A mild muscle ache after something new is ordinary. Sharp pain, more swelling, or a joint that is clearly worse the next day suggests that it was too much for now. This week, log your minutes of exercise, zeros included, and see how you sleep and how stiff you are the morning after. Read the result with care: you probably move more on days when you already feel better. A physiotherapist can fit activity to your joints. Ask first if one is hot or swollen, if your spine is affected, or if you have a heart or lung condition.',
      },
    ],
    appointmentQuestion:
      'Would a physiotherapist be useful for me, and is there anything to avoid?',
  },
  7: {
    title: 'A plan for flare days',
    summary: 'Decide on a good day what will make a bad one easier.',
    sections: [
      {
        heading: 'Know your early signs',
        body: 'A flare is a spell when symptoms climb well above your usual level, for days or for weeks. It may follow an infection, stress or overdoing things, or come from nowhere. If you have had one in the past six weeks, read your entries from the days before it. Some people see longer stiffness or heavier fatigue first, and that warning buys time to rearrange the week.',
      },
      {
        heading: 'Write it down now',
        body: 'Pain makes it hard to think. Put four things in a note while you have the energy:',
        listItems: [
          'Who to call: your clinic or nurse line, and what they have told you to do in a flare.',
          'What can wait: the jobs you will drop without feeling guilty.',
          'Who can help, and with what: the school run, the dog, a meal.',
          'What comforts you: warmth or something cool, roomy shoes, food in the freezer.',
        ],
      },
      {
        heading: 'At home and at work',
        body: 'Small changes spare sore hands: thick-handled tools, a jar opener, a bag on your shoulder, dictating instead of typing. An occupational therapist can suggest many more. At work, a specific request is easier to grant than a general one, such as a later start, a different mouse or working from home on bad days. Many countries give people with a long-term condition a right to reasonable adjustments. If a flare is not settling after a few days, or they keep coming, your care team would rather know now than at the next routine visit.',
      },
    ],
    appointmentQuestion: 'What should I do when I flare, and who do I contact?',
  },
  8: {
    title: 'Ready for your rheumatologist',
    summary: 'The answers they will want, and the questions worth bringing.',
    sections: [
      {
        heading: 'What they will ask',
        body: 'An examination shows your joints on one day. You now have nearly eight weeks. Look through your entries and jot down short answers to the usual questions:',
        listItems: [
          'Which joints have been swollen, how often, and has a whole finger or toe swelled?',
          'How long does morning stiffness last on a typical day, and on a bad one?',
          'Any heel pain, back pain, or trouble with your eyes or bowel?',
          'How are your fatigue, sleep, skin and nails?',
        ],
      },
      {
        heading: 'Say what matters to you',
        body: 'Doctors tend to focus on swelling and test results. You may care more about fatigue, or about lifting your child. Both belong in the conversation. Name one thing you can no longer do and would like back, and say it in the first minute. Mention whether today is a good, bad or ordinary day. Bring no more than three questions, with the most important at the top.',
      },
      {
        heading: 'On the day',
        body: 'Make a Doctor Summary for these eight weeks and add any photos of swelling. Wear shoes and socks that come off easily, because feet are often skipped and often affected. If you also see a dermatologist, give them the same summary: each specialist may otherwise see only half of your condition. Before you leave, repeat the plan in your own words, and write it in a note while it is fresh. When the program ends, your results page under Programs shows how your stiffness and fatigue have moved. The joint questions stay in your daily entry for whenever you want them.',
      },
    ],
    appointmentQuestion: 'How active is my arthritis now, and what are we aiming for?',
  },
};
