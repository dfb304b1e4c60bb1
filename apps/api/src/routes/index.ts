import { ACCOUNT_ROUTES } from './account.js';
import { AUTH_ROUTES } from './auth.js';
import type { Route } from './define-route.js';
import { SERVICE_ROUTES } from './service.js';

export const ROUTES: Route[] = [...SERVICE_ROUTES, ...AUTH_ROUTES, ...ACCOUNT_ROUTES];
