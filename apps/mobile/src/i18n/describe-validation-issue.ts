import type { BaseIssue } from 'valibot';

import { formatNumber } from './format';
import { i18n } from './index';

/** Returns the message that is shown beside the field of `issue`. */
export function describeValidationIssue({
  kind,
  type,
  input,
  requirement,
}: BaseIssue<unknown>): string {
  const limit = formatNumber(Number(requirement));
  switch (type) {
    case 'min_value':
      return i18n.t('validation.minNumber', { min: limit });
    case 'max_value':
      return i18n.t('validation.maxNumber', { max: limit });
    case 'multiple_of':
      return requirement === 1
        ? i18n.t('validation.integer')
        : i18n.t('validation.step', { step: limit });
    case 'min_code_points':
      return requirement === 1
        ? i18n.t('validation.required')
        : i18n.t('validation.minLength', { min: limit });
    case 'max_code_points':
      return i18n.t('validation.maxLength', { max: limit });
    case 'max_length':
      return i18n.t('validation.maxCount', { max: limit });
    case 'picklist':
      return i18n.t('validation.choice');
    default:
      if (kind !== 'schema') return i18n.t('validation.invalid');
      return i18n.t(Number.isNaN(input) ? 'validation.number' : 'validation.required');
  }
}
