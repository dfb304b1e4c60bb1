import * as v from 'valibot';
import { describe, expect, it } from 'vitest';

import { buildDlqiResponse } from '../../test/dlqi';
import { dlqiResponseSchema } from './dlqi-response';

function listInvalidFields(response: unknown): PropertyKey[] {
  const issues = v.safeParse(dlqiResponseSchema, response).issues ?? [];
  return issues.flatMap((issue) => issue.path?.[0].key as string);
}

describe('dlqiResponseSchema', () => {
  it('accepts null on items 3 to 10', () => {
    const answers = [1, 2, null, null, null, null, null, null, null, null];

    expect(listInvalidFields(buildDlqiResponse({ answers }))).toEqual([]);
  });

  it.each([
    ['null on item 1', [null, 1, 1, 1, 1, 1, 1, 1, 1, 1]],
    ['null on item 2', [1, null, 1, 1, 1, 1, 1, 1, 1, 1]],
    ['nine answers', [1, 1, 1, 1, 1, 1, 1, 1, 1]],
    ['an answer above 3', [4, 1, 1, 1, 1, 1, 1, 1, 1, 1]],
  ])('rejects %s', (_, answers) => {
    expect(listInvalidFields(buildDlqiResponse({ answers }))).toEqual(['answers']);
  });

  it('rejects a total that differs from the sum of the answers', () => {
    expect(listInvalidFields({ ...buildDlqiResponse({ total: 10 }), total: 9 })).toEqual(['total']);
  });

  it('rejects a band that does not contain the total', () => {
    const response = { ...buildDlqiResponse({ total: 10 }), band: 'small' };

    expect(listInvalidFields(response)).toEqual(['band']);
  });
});
