/** Yup schemas for form fields. The limits are generated from the server's OpenAPI document. */
import {number, string} from 'yup';
import limits from './apiLimits.json';

/** `typeName` is a text schema of the API, such as `Title` or `Note`. */
export function createTextSchema(typeName) {
  const {maxLength} = limits[typeName];
  // The server counts code points, whereas `length` counts UTF-16 units.
  return string()
    .trim()
    .test(
      'maxLength',
      `Use at most ${maxLength} characters.`,
      (text = '') => [...text].length <= maxLength,
    );
}

/** `typeName` is an integer schema of the API, such as `DurationMin`. */
export function createIntegerSchema(typeName) {
  const {minimum, maximum} = limits[typeName];
  const message = `Enter a whole number from ${minimum} to ${maximum.toLocaleString('en-US')}.`;
  return number()
    .transform((_, text) => parseInteger(text) ?? undefined)
    .typeError(message)
    .min(minimum, message)
    .max(maximum, message);
}

/** Accepts a currency sign and thousands separators. Returns null for blank text, else NaN if invalid. */
export function parseInteger(text = '') {
  const digits = String(text)
    .trim()
    .replace(/^\$\s*/, '');
  if (digits === '') {
    return null;
  }
  return /^(\d+|\d{1,3}([,. ]\d{3})+)$/.test(digits) ? Number(digits.replace(/\D/g, '')) : NaN;
}

export const emailSchema = createTextSchema('EmailAddress')
  .required('Enter an email address.')
  .matches(/^[^\s@]+@[^\s@]+\.[^\s@.]+$/, 'That doesn’t look like an email address.');
