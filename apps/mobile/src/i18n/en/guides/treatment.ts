import type { ProgramGuides } from './guide';

export const treatmentGuides: ProgramGuides = {
  1: {
    title: 'What would “working” look like?',
    summary: 'Record where you are now, and choose a goal you could recognise.',
    sections: [
      {
        heading: 'The question that is coming',
        body: 'At your next check-up, someone will ask whether the treatment is working. That is surprisingly hard to answer. Change is slow, memory favours the last few days, and psoriasis rises and falls on its own. Over eight weeks this program collects the three things a good answer needs: what you actually took, how your symptoms moved, and what it cost you in side effects and effort.',
      },
      {
        heading: 'Choose your own goal',
        body: 'Doctors measure skin area and swollen joints. You are the one who knows what would make life better. Pick something so concrete that you could answer yes or no in two months, and write it in a note. For example:',
        listItems: [
          '“Sleep through the night without scratching, most nights.”',
          '“Wear a dark top to work without thinking about flakes.”',
          '“Walk the dog before nine in the morning.”',
        ],
      },
      {
        heading: 'Mark the starting line',
        body: 'Fill in the quality-of-life questionnaire, the DLQI, and photograph a typical patch. It is still worth doing if you began the treatment long ago: you will learn how steady it keeps you. Then compare the schedule in this app with the label on your medicine, and look hardest at how often. Some medicines are taken once a week or less, and taking them daily is dangerous. The app only repeats what you entered, and cannot tell whether it is right. If the label, the leaflet and your memory disagree, ask your pharmacist or prescriber.',
      },
    ],
    appointmentQuestion: 'What improvement is realistic for me, and by when?',
  },
  2: {
    title: 'A routine that fits your life',
    summary: 'Why everyone forgets sometimes, and why an honest record helps.',
    sections: [
      {
        heading: 'Lean on habits, not memory',
        body: 'Keeping up any long-term treatment is hard, and most people slip at times. It is seldom carelessness. More often the day changed shape: a late night, a weekend away, an empty tube. People who find it easier usually let something else do the remembering:',
        listItems: [
          'For a daily treatment, a habit they already have, such as brushing their teeth.',
          'For a weekly one, something that happens only on that day.',
          'For one that is weeks apart, a reminder. You can turn one on for each treatment here.',
          'For supplies, a fixed moment to reorder, such as opening the last pack.',
        ],
      },
      {
        heading: 'Record what really happened',
        body: 'This is a record, not a test. “Taken” and “skipped” are equally useful answers. A dose with no answer shows as “not recorded”, because the app does not guess, and a day with nothing due never counts against you. The difference matters at a check-up. A treatment that was used as planned and did not help leads to one conversation. A treatment that was too awkward to keep up leads to quite another.',
      },
      {
        heading: 'If a dose is late',
        body: 'What to do about a late or forgotten dose depends on the medicine, and guessing can be harmful. This app will never tell you to make one up. The leaflet has a section on it, and a pharmacist can answer without an appointment. It is worth finding out before it happens, and saving the answer in a note. If you ever think you have taken too much, get medical advice at once, even if you feel well.',
      },
    ],
    appointmentQuestion: 'What should I do if I forget a dose of this treatment?',
  },
  3: {
    title: 'Why results take time',
    summary: 'The main kinds of treatment, and what early change can look like.',
    sections: [
      {
        heading: 'Four broad kinds',
        body: 'No treatment cures psoriasis or psoriatic arthritis, but many can control them. They work at different speeds, and your prescriber can say what applies to yours:',
        listItems: [
          'Creams, ointments and foams act where they are put. They are often reviewed after some weeks.',
          'Light therapy gives measured ultraviolet light over a course of many visits. It is not the same as a sunbed.',
          'Tablets and some injections calm inflammation throughout the body. Some take up to three months to show their effect.',
          'Biologics block one particular immune signal. They are commonly assessed after three to four months.',
        ],
      },
      {
        heading: 'The discouraging stretch',
        body: 'With a new treatment, the effort and any side effects begin on the first day, while the benefit comes later. Even after inflammation settles, skin needs weeks to rebuild. So the third week can feel like all cost and no reward, and it is often too early to judge. People also differ: what transformed someone in an online group may do little for you, and the other way round.',
      },
      {
        heading: 'Small signs',
        body: 'Symptoms rarely improve all together. Itch and scale may ease before a plaque flattens, and colour is often the last to go. In joints, mornings may get shorter before the pain changes much. That is why the diary asks about each symptom separately. Rate the day as it was, not as you hope it will be. And being patient does not mean putting up with anything: if you are clearly getting worse, tell your care team without waiting for the review.',
      },
    ],
    appointmentQuestion: 'How long do we give this before deciding whether it works?',
  },
  4: {
    title: 'Keeping track of side effects',
    summary: 'What to write down, and what should not wait for a check-up.',
    sections: [
      {
        heading: 'Reading the leaflet calmly',
        body: 'A leaflet lists everything that has been reported, which makes alarming reading. In UK and European leaflets the headings have fixed meanings. “Very common” is more than 1 person in 10. “Common” is up to 1 in 10, “uncommon” up to 1 in 100, and “rare” up to 1 in 1,000. So at least nine people in ten do not get a given “common” effect. The part to know well is the short list of signs that need quick attention.',
      },
      {
        heading: 'Four details that help',
        body: 'You do not have to decide whether the treatment is to blame. Note anything new in the side effects box, also on days with no dose, since timing is often the best clue:',
        listItems: [
          'What you felt, and where.',
          'When it began, and how long after a dose.',
          'How long it lasted.',
          'What it stopped you doing, if anything.',
        ],
      },
      {
        heading: 'Who to tell, and when',
        body: '“Queasy the morning after, three weeks running, missed work once” gives a prescriber something to work with. They often have options, so there is no prize for suffering quietly. Speak to them before changing anything yourself, because stopping some treatments suddenly can set off a flare. Nobody monitors this diary, and some things cannot wait. On methotrexate or a biologic, a fever, sore throat or breathlessness needs medical advice the same day. Swelling of the lips or throat, or a struggle to breathe, is an emergency. Read “When to get help”, below, once now.',
      },
    ],
    appointmentQuestion: 'Which side effects should I report straight away, and to whom?',
  },
  5: {
    title: 'Reading your halfway results',
    summary: 'How to tell a real change from ordinary ups and downs.',
    sections: [
      {
        heading: 'Weeks, not days',
        body: 'Scores bounce around with sleep, weather and mood, so any two days can tell whatever story you like. Averages are steadier. This app compares whole stretches of days, and calls a symptom better or worse only when the average has moved by at least one point. It also shows how many days lie behind a figure. The more days, the more you can trust it.',
      },
      {
        heading: 'Look from four sides',
        body: 'No single measure settles it. When several point the same way, the change is more likely to be real:',
        listItems: [
          'Symptoms. In Overview, read skin and joints separately. A treatment can help one and not the other.',
          'Photos. Retake your first picture in the same light, and compare the two.',
          'Daily life. Fill in the DLQI again. A change of four points or more is considered meaningful.',
          'Your goal. Reread your note from the first week. Are you any closer?',
        ],
      },
      {
        heading: 'What a graph cannot tell you',
        body: 'People tend to start a treatment when things are at their worst, and some improvement might have come anyway. A sunny holiday, a throat infection or a hard month at work can each bend the line, so note anything like that. A flat line is not always bad news. Some treatments have barely begun to act at four weeks, and if you were already doing well, staying steady is the success. Feeling better often means that a treatment is doing its job, not that it is no longer needed. Whatever you see, it is something to discuss with your prescriber, not a verdict.',
      },
    ],
    appointmentQuestion: 'Is this the progress you would expect at this stage?',
  },
  6: {
    title: 'When treatment gets in the way',
    summary: 'Mess, time, needles and worry are real costs. They are worth naming.',
    sections: [
      {
        heading: 'The work nobody sees',
        body: 'Greasy sheets, trips to the clinic, a day lost to feeling sick, calls to chase a prescription: treatment can be a part-time job. Doctors call this treatment burden, and it matters enough to have its own question in the DLQI. By the sixth week the first burst of motivation has often worn off. That is normal, and a good moment to take stock.',
      },
      {
        heading: 'Find the sticking point',
        body: 'Open your treatment’s page and look at any doses that were skipped or not recorded. Be curious, not critical. Do they share a weekday or a situation? Most obstacles are one of these:',
        listItems: [
          'Practical: it takes too long, stains, costs too much or is hard to open with sore hands.',
          'Physical: it stings, or you feel unwell afterwards.',
          'Worry: you dread the needle, or something you read about long-term effects.',
          'Doubt: it does not seem to help, or you feel too well to need it.',
        ],
      },
      {
        heading: 'Say it plainly',
        body: 'Many people keep quiet for fear of seeming difficult or ungrateful. But a prescriber who does not know may conclude that the medicine has failed, when the real problem is that it does not fit your day. Try: “I manage the evenings, but not the mornings, because it marks my work clothes.” Treatments often come in more than one form, nurses can go through injection technique again, and pharmacists know about easier packaging. Write your biggest obstacle in a note this week, in the words you would like to use. If there is none, that is worth recording too.',
      },
    ],
    appointmentQuestion: 'This part is hard for me to keep up. Is there a way to make it easier?',
  },
  7: {
    title: 'Tests, travel and other plans',
    summary: 'The things your care team would like to hear about in advance.',
    sections: [
      {
        heading: 'One list of everything',
        body: 'Your GP, dermatologist, rheumatologist and dentist may each see a different part of your record. Medicines can affect one another, and that includes painkillers from the supermarket, vitamins and herbal remedies. This week, write a single note with everything you take or put on your skin, plus any allergies. Add past treatments and why they ended, because that history often shapes what you are offered next. Show the list whenever you are prescribed or buy something new.',
      },
      {
        heading: 'Why the blood tests',
        body: 'Some tablets and injections come with regular checks of your blood count, liver or kidneys. Being asked for them does not mean that something is wrong. They can pick up a change long before you would feel it, which is why they continue when you are well. If your treatment needs them, it helps to know when the next is due, who books it and how you will hear the result.',
      },
      {
        heading: 'Mention these early',
        body: 'The right answer depends on your treatment, and some need weeks or months of notice. Tell your care team about:',
        listItems: [
          'Pregnancy, breastfeeding or plans for a baby, whichever parent you would be. Some medicines can harm a pregnancy, so report an unexpected one straight away.',
          'Vaccinations. Live vaccines may not suit treatments that act on the immune system.',
          'An operation or major dental work.',
          'Travel. Ask about supplies, keeping medicine cool, time zones and a letter for needles.',
          'How much alcohol you drink, as it matters more with some medicines.',
        ],
      },
    ],
    appointmentQuestion: 'Does my treatment need any tests or vaccinations, and who arranges them?',
  },
  8: {
    title: 'Ready for your treatment review',
    summary: 'Weigh what it gives against what it takes, and decide together.',
    sections: [
      {
        heading: 'Draw up the balance',
        body: 'Fill in the last DLQI, retake your photo and reread the goal you set in the first week. Then finish three sentences in a note. “It has helped with…”, “It has not helped with…” and “The hardest part is…”. Your treatment’s page has the doses and side effects, and a Doctor Summary puts them beside your symptoms. For slower treatments, eight weeks is a progress report and not the final result.',
      },
      {
        heading: 'A decision you share',
        body: 'Your doctor knows the medicines, and you know what you can live with. Two people with the same results can reasonably choose differently. Whatever is proposed, including carrying on as you are, these questions open it up:',
        listItems: [
          'What benefit can I expect, and how soon?',
          'What are the risks, and what would it involve day to day?',
          'What are the alternatives?',
          'What happens if we change nothing for now?',
        ],
      },
      {
        heading: 'Whatever comes next',
        body: 'Many people try several treatments before one suits them, and one that has worked for years can lose its effect. Neither is a failure on your part. Before you leave, repeat the plan in your own words: what, how much, how often and until when. If it changes, update the schedule here, or stop the treatment and record the reason. Your past doses stay as they were, and the reason may be valuable years from now. When the program ends, your results page appears under Programs. Your treatments, doses and reminders carry on without it.',
      },
    ],
    appointmentQuestion: 'Given these results, what are my options, and when do we look again?',
  },
};
