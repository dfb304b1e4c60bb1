import axios from 'axios';
import AxiosMockAdapter from 'axios-mock-adapter';

import type { ErrorResponse } from '@/api/types';

/** Answers the app's requests. A request without a handler gets a 404 that is not the API's. */
export const apiMock = new AxiosMockAdapter(axios);

export function buildErrorResponse(code: ErrorResponse['error']['code']): ErrorResponse {
  return { error: { code, message: code } };
}
