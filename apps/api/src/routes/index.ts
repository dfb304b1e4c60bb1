import { ACCOUNT_ROUTES } from './account.js';
import { AUTH_ROUTES } from './auth.js';
import { BLOCK_ROUTES } from './blocks.js';
import type { Route } from './define-route.js';
import { PROFILE_ROUTES } from './profiles.js';
import { SERVICE_ROUTES } from './service.js';
import { TIP_ROUTES } from './tips.js';

export const ROUTES: Route[] = [
  ...SERVICE_ROUTES,
  ...AUTH_ROUTES,
  ...ACCOUNT_ROUTES,
  ...PROFILE_ROUTES,
  ...TIP_ROUTES,
  ...BLOCK_ROUTES,
];
