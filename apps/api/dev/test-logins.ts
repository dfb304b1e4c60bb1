// The app's dev entry imports this file, so it has no imports of its own.

const PASSWORD = 'psolace-dev';

export const TEST_LOGINS = {
  empty: {
    id: '5d0c7a52-1b0e-4c55-9a01-000000000001',
    email: 'new@example.com',
    password: PASSWORD,
  },
  oneWeek: {
    id: '5d0c7a52-1b0e-4c55-9a01-000000000002',
    email: 'week@example.com',
    password: PASSWORD,
  },
  eightWeeks: {
    id: '5d0c7a52-1b0e-4c55-9a01-000000000003',
    email: 'sam@example.com',
    password: PASSWORD,
  },
  tenYears: {
    id: '5d0c7a52-1b0e-4c55-9a01-000000000004',
    email: 'decade@example.com',
    password: PASSWORD,
  },
} as const;
