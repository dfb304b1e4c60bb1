import type { NextFunction, Request, Response } from 'express';

/** Keeps tokens and profiles out of the phone's HTTP cache, which outlives a sign-out. */
export function disableCaching(_request: Request, response: Response, next: NextFunction): void {
  response.set('Cache-Control', 'no-store');
  next();
}
