import { z } from 'zod';

import { countDays, type DayRange } from '../days';
import { encodeIssue } from '../errors';
import { MAX_RANGE_DAYS } from '../limits';
import { parseMediaKey, type MediaKind } from '../media';
import { isBlank } from '../text';

/** Excludes `/` and `_`, so an id is always one path segment and can be joined into another id. */
export const idSchema = z.string().regex(/^[A-Za-z0-9-]{1,64}$/);

export const cityIdSchema = z
  .string(encodeIssue('required'))
  .regex(/^\d{1,10}$/, encodeIssue('unknownCity'));

export const daySchema = z.iso.date(encodeIssue('invalidDate'));

/** Callables serialize `undefined` as `null`, so every optional input parses to `null`. */
export function makeOptional<Schema extends z.ZodType>(schema: Schema) {
  return schema.nullish().transform((value) => value ?? null);
}

export const pageRequestSchema = z.object({ cursor: makeOptional(z.string().max(300)) });

export function createTextSchema(maxLength: number) {
  return (
    z
      .string()
      // An unpaired surrogate is not valid UTF-8, which Firestore requires.
      .overwrite((text) => (isBlank(text) ? '' : text.replace(/\p{Cs}/gu, '\uFFFD').trim()))
      // `max()` is not used because the limit is in UTF-16 code units, not code points.
      .refine((text) => text.length <= maxLength, encodeIssue('textTooLong', maxLength))
  );
}

export function createRequiredTextSchema(maxLength: number) {
  return createTextSchema(maxLength).min(1, encodeIssue('required'));
}

/** An array without duplicates. */
export function createSetSchema<Item extends z.ZodType>(itemSchema: Item, maxSize: number) {
  return z
    .array(itemSchema)
    .max(maxSize, encodeIssue('tooManyItems', maxSize))
    .overwrite((items) => [...new Set(items)]);
}

/** Checks the key's kind. The server checks its owner with `assertOwnMedia`. */
export function createMediaKeySchema(kind: MediaKind) {
  return z.string().refine((key) => parseMediaKey(key)?.kind === kind, encodeIssue('invalidPhoto'));
}

/** A `superRefine` callback for any object with `startDate` and `endDate`. */
export function checkDayRange(range: DayRange, context: z.RefinementCtx): void {
  const path = ['endDate'];
  if (range.endDate < range.startDate) {
    context.addIssue({ code: 'custom', path, message: encodeIssue('endBeforeStart') });
  } else if (countDays(range) > MAX_RANGE_DAYS) {
    const message = encodeIssue('rangeTooLong', MAX_RANGE_DAYS);
    context.addIssue({ code: 'custom', path, message });
  }
}
