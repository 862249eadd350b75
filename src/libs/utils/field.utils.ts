import { z } from 'zod';
import { countCodePoints } from './text.utils';

// Builders of form fields. Every message is a translation key.

type TextLimit = 60 | 80 | 120 | 300 | 500;
type Parser<T> = (text: string) => T | null;

function createTextField(maxCodePoints: TextLimit): z.ZodString {
  return z
    .string()
    .trim()
    .refine(
      text => countCodePoints(text) <= maxCodePoints,
      `validation.tooLong${maxCodePoints}`,
    );
}

export function createRequiredText(maxCodePoints: TextLimit): z.ZodString {
  return createTextField(maxCodePoints).min(1, 'validation.required');
}

/** Blank input gives null. */
export function createOptionalText(
  maxCodePoints: TextLimit,
): z.ZodType<string | null, string> {
  return createTextField(maxCodePoints).transform(text => text || null);
}

/** Outputs what `parse` returns, and fails with `message` when that is null. */
export function createRequiredValue<T>(
  parse: Parser<T>,
  message: string,
): z.ZodType<T, string> {
  return z.string().transform((text, context) => {
    const value = parse(text);
    if (value === null) {
      context.addIssue(text.trim() === '' ? 'validation.required' : message);
      return z.NEVER;
    }
    return value;
  });
}

/** Like `createRequiredValue`, but blank input gives null. */
export function createOptionalValue<T>(
  parse: Parser<T>,
  message: string,
): z.ZodType<T | null, string> {
  return z.string().transform((text, context) => {
    const value = parse(text);
    if (value === null && text.trim() !== '') {
      // Without `continue`, the form's cross-field rules would wait for the next submit.
      context.addIssue({ code: 'custom', message, continue: true });
    }
    return value;
  });
}
