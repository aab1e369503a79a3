import { z } from 'zod';
import { countCharacters } from './limits.js';

export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,127}$/, 'must be a record ID');

/** A UTC instant as written by `Date.prototype.toISOString`, so instants sort as strings. */
export const instantSchema = z.string().datetime({ precision: 3 });

/** A calendar day, `YYYY-MM-DD`, with no time zone. */
export const localDateSchema = z.string().date();

/** A wall-clock time, `HH:mm`. */
export const localTimeSchema = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be HH:mm');

export const timeZoneSchema = z.string().regex(/^[\w+\-/]{1,64}$/, 'must be an IANA time zone');

export function createTextSchema(maxLength) {
  return z
    .string()
    .refine(
      (text) => text.length <= maxLength || countCharacters(text) <= maxLength,
      `must be at most ${maxLength} characters`,
    );
}

/** Describes each Zod issue by parameter name. Values are omitted, since they may be journal text. */
export function describeSchemaError(error) {
  return error.issues
    .map((issue) => `${issue.path.join('.') || 'parameters'}: ${issue.message}`)
    .join('; ');
}
