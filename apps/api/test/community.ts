import { randomUUID } from 'node:crypto';

import type { PublicProfile, Tip } from '../src/schemas/community.js';
import type { Page } from '../src/schemas/pages.js';
import type { TestSession } from './test-api.js';

export const TIP_TEXT = 'Keep the moisturiser in the fridge.';

/** Returns the id of the new tip. */
export async function postTip({ client }: TestSession, text: string = TIP_TEXT): Promise<string> {
  const id = randomUUID();
  await client.post('/tips').send({ id, text }).expect(201);
  return id;
}

/** Sends the reports concurrently. */
export async function reportTip(reporters: TestSession[], tipId: string): Promise<void> {
  await Promise.all(
    reporters.map(({ client }) => client.post(`/tips/${tipId}/report`).expect(204)),
  );
}

export async function fetchPage<Item>(
  { client }: TestSession,
  path: string,
  query: object = {},
): Promise<Page<Item>> {
  const response = await client.get(path).query(query).expect(200);
  return response.body as Page<Item>;
}

export async function listTipTexts(viewer: TestSession, query?: object): Promise<string[]> {
  const { items } = await fetchPage<Tip>(viewer, '/tips', query);
  return items.map((tip) => tip.text);
}

export async function listDisplayNames(viewer: TestSession, query?: object): Promise<string[]> {
  const { items } = await fetchPage<PublicProfile>(viewer, '/profiles', query);
  return items.map((profile) => profile.displayName);
}
