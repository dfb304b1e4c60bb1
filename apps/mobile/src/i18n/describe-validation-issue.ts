import type { z } from 'zod';

import { formatNumber } from './format';
import { i18n } from './index';

/** Returns the message that is shown beside the field of `issue`. */
export function describeValidationIssue(issue: z.core.$ZodRawIssue): string {
  switch (issue.code) {
    case 'too_small': {
      const min = formatNumber(Number(issue.minimum));
      if (issue.origin === 'number') return i18n.t('validation.minNumber', { min });
      return issue.minimum > 1
        ? i18n.t('validation.minLength', { min })
        : i18n.t('validation.required');
    }
    case 'too_big': {
      const max = formatNumber(Number(issue.maximum));
      if (issue.origin === 'array') return i18n.t('validation.maxCount', { max });
      return i18n.t(issue.origin === 'string' ? 'validation.maxLength' : 'validation.maxNumber', {
        max,
      });
    }
    case 'not_multiple_of':
      return issue.divisor === 1
        ? i18n.t('validation.integer')
        : i18n.t('validation.step', { step: formatNumber(issue.divisor) });
    case 'invalid_type':
      if (issue.expected === 'int') return i18n.t('validation.integer');
      return i18n.t(Number.isNaN(issue.input) ? 'validation.number' : 'validation.required');
    case 'invalid_value':
      return i18n.t('validation.choice');
    default:
      return i18n.t(issue.format === 'email' ? 'validation.email' : 'validation.invalid');
  }
}
