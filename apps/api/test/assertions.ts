import type { Response } from 'supertest';
import { expect } from 'vitest';

import type { ErrorCode } from '../src/errors.js';

export function expectError(
  response: Response,
  status: number,
  code: ErrorCode,
  field?: string,
): void {
  expect({ status: response.status, body: response.body as unknown }).toEqual({
    status,
    body: { error: { code, field, message: expect.any(String) as string } },
  });
}
