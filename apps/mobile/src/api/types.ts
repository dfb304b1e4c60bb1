import type { components } from './schema';

export type Schemas = components['schemas'];

export type User = Schemas['User'];
export type ApiSession = Schemas['Session'];
export type ErrorResponse = Schemas['ErrorResponse'];
export type PasswordChange = Schemas['PasswordChange'];
export type ProfileInput = Schemas['ProfileInput'];
export type OwnProfile = Schemas['OwnProfile'];
export type PublicProfile = Schemas['PublicProfile'];
export type TipInput = Schemas['TipInput'];
export type Tip = Schemas['Tip'];
export type BlockedUser = Schemas['BlockedUser'];
