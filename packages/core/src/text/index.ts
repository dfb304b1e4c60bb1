export { createNumberSchema } from './number-schema';
export { parseDecimal } from './parse-decimal';
export { countCodePoints, FREE_TEXT_MAX_LENGTH } from './text-length';
export { createOptionalTextSchema, createTextSchema } from './text-schema';
