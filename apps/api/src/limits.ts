import { z } from 'zod';

/** The pattern of `z.email()`. */
export const EMAIL_PATTERN = z.regexes.email.source;

// Text lengths count code points, as zod and MySQL's varchar do.
export const EMAIL_MAX_LENGTH = 254;
export const PASSWORD_MIN_LENGTH = 8;
export const PASSWORD_MAX_LENGTH = 128;
export const DISPLAY_NAME_MIN_LENGTH = 2;
export const DISPLAY_NAME_MAX_LENGTH = 30;
export const BIO_MAX_LENGTH = 300;
export const TIP_MAX_LENGTH = 1000;
