import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of `process.env`. Only a change to the real one reaches `Date`.
const realProcess: NodeJS.Process = runInThisContext('process');

export function setTimeZone(timeZone: string): void {
  realProcess.env.TZ = timeZone;
}
