import type { components } from './schema';

export type Schemas = components['schemas'];

export type User = Schemas['User'];
export type ApiSession = Schemas['Session'];
export type ErrorResponse = Schemas['ErrorResponse'];
