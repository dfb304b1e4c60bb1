import { createTransport } from 'nodemailer';
import { z } from 'zod';

import { ApiError } from '../errors.js';

// Short enough that the app receives the 503 before its own 15 s timeout.
const SMTP_TIMEOUT_MS = 6000;

const recipientRejectionSchema = z.object({
  command: z.literal('RCPT TO'),
  responseCode: z.literal([501, 550, 553]),
});

export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface Mailer {
  sendMail: (message: MailMessage) => Promise<void>;
}

export function createSmtpMailer(smtpUrl: string, sender: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });

  return {
    async sendMail(message) {
      try {
        await transport.sendMail({ ...message, from: sender });
      } catch (error) {
        if (recipientRejectionSchema.safeParse(error).success) {
          throw new ApiError('invalid_request', {
            field: 'email',
            message: 'email: the mail server rejected the recipient',
          });
        }
        throw new ApiError('service_unavailable', { cause: error });
      }
    },
  };
}
