import type { OwnProfile, Tip } from '@/api/types';

import { apiMock } from './api-mock';
import { TEST_USER } from './test-diary';

const OTHER_USER_ID = '2c9f0b7e-5d14-4a83-9e26-7f3b8a1d4c50';

export function buildOwnProfile(overrides: Partial<OwnProfile> = {}): OwnProfile {
  return {
    userId: TEST_USER.id,
    displayName: 'Sam',
    diagnosis: 'both',
    bio: '',
    email: null,
    published: true,
    hidden: false,
    updatedAt: '2027-01-01T12:00:00.000Z',
    ...overrides,
  };
}

export function buildTip(overrides: Partial<Tip> = {}): Tip {
  return {
    id: '9a4e6d20-8b37-4f15-a2c9-3e7d5b0f6a18',
    authorId: OTHER_USER_ID,
    authorName: 'Maja',
    authorDiagnosis: 'pso',
    text: 'Keep the moisturiser in the fridge.',
    createdAt: '2027-01-08T12:00:00.000Z',
    editedAt: null,
    ...overrides,
  };
}

export function mockOwnProfile(profile: OwnProfile | null): void {
  apiMock.onGet('/profile').reply(200, profile);
}

export function mockList(path: '/tips' | '/profiles', items: object[]): void {
  apiMock.onGet(path).reply(200, { items, nextCursor: null });
}

export function listSentBodies<Body>(method: 'post' | 'put'): Body[] {
  return apiMock.history[method].map((request) => JSON.parse(request.data));
}
