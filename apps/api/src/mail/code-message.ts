import type { MailMessage } from './mailer.js';

export function buildCodeMessage(to: string, code: string, lifetimeMinutes: number): MailMessage {
  return {
    to,
    subject: `${code} is your Psolace code`,
    text: [
      `Your Psolace code is ${code}`,
      `Enter it in the app within ${lifetimeMinutes} minutes. It works once.`,
      'If you did not ask for a code, you can ignore this e-mail. Never pass the code on to anyone.',
    ].join('\n\n'),
  };
}
