import type { ProfileInput } from '../src/schemas/community.js';
import { TEST_LOGINS } from './test-logins.js';

interface SampleMember {
  signInEmail: string;
  profile: Omit<ProfileInput, 'published'>;
  tips: { ageHours: number; text: string }[];
}

export const SAMPLE_MEMBERS: SampleMember[] = [
  {
    signInEmail: TEST_LOGINS.eightWeeks.email,
    profile: {
      displayName: 'Sam',
      diagnosis: 'both',
      bio: 'Psoriasis since university, stiff fingers since last winter.',
      email: null,
    },
    tips: [
      {
        ageHours: 130,
        text: 'I write my three main questions down the night before an appointment. Ten minutes go by so fast.',
      },
    ],
  },
  {
    signInEmail: 'daniel@example.com',
    profile: { displayName: 'Daniel', diagnosis: 'psa', bio: '', email: null },
    tips: [
      {
        ageHours: 290,
        text: 'A jar opener and an electric toothbrush: two small things that my thumbs thank me for.',
      },
    ],
  },
  {
    signInEmail: 'ingrid@example.com',
    profile: {
      displayName: 'Ingrid',
      diagnosis: 'pso',
      bio: 'Retired teacher. Forty years with scalp psoriasis, and happy to listen.',
      email: 'ingrid.listens@example.org',
    },
    tips: [
      {
        ageHours: 200,
        text: 'I told my hairdresser before she started. She had seen it many times, and I have not dreaded a haircut since.',
      },
    ],
  },
  {
    signInEmail: 'priya@example.com',
    profile: {
      displayName: 'Priya',
      diagnosis: 'both',
      bio: 'Mum of two, slowly getting back into swimming.',
      email: null,
    },
    tips: [
      {
        ageHours: 75,
        text: 'I take my weekly photo by the same window. My dermatologist could finally see the change.',
      },
    ],
  },
  {
    signInEmail: 'tomas@example.com',
    profile: {
      displayName: 'Tomas',
      diagnosis: 'psa',
      bio: 'Carpenter, diagnosed three years ago. Ask me about tools for sore hands.',
      email: null,
    },
    tips: [
      {
        ageHours: 26,
        text: 'Thick foam grips on pens and cutlery make stiff mornings much easier.',
      },
    ],
  },
  {
    signInEmail: 'maja@example.com',
    profile: {
      displayName: 'Maja',
      diagnosis: 'pso',
      bio: 'Living with plaque psoriasis since I was 16. Write to me if you are newly diagnosed.',
      email: 'hello.maja@example.org',
    },
    tips: [
      {
        ageHours: 2,
        text: 'I keep my moisturiser in the fridge. Putting it on cold takes the edge off the evening itch.',
      },
      {
        ageHours: 170,
        text: 'Old cotton pyjamas over the evening ointment keep it on my skin and off the sheets.',
      },
    ],
  },
];
