import { z } from 'zod';

export interface Limits {
  min: number;
  max: number;
}

// With the `u` flag, a surrogate only matches when it stands alone.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

export function isStorable(text: string): boolean {
  return !UNSTORABLE.test(text);
}

function tidy(text: string): string {
  return text.replace(/\r\n?/g, '\n').normalize('NFC').trim();
}

/** The length that limits and counters go by: code points, after tidying. */
export function lengthOf(text: string): number {
  return Array.from(tidy(text)).length;
}

/** A schema's check of characters and length, for text that is already in its stored form. */
export function withinLimits({ min, max }: Limits): (text: string, context: z.RefinementCtx) => void {
  return (text, context) => {
    const length = Array.from(text).length;
    if (!isStorable(text)) context.addIssue('invalid_characters');
    else if (length < min) context.addIssue(length === 0 ? 'required' : 'too_short');
    else if (length > max) context.addIssue('too_long');
  };
}

/** Text that may span lines. */
export function paragraph(limits: Limits): z.ZodString {
  return z.string().overwrite(tidy).superRefine(withinLimits(limits));
}

/** Text of one line, such as a name: any run of white space becomes one space. */
export function line(limits: Limits): z.ZodString {
  return z
    .string()
    .overwrite((text) => tidy(text).replace(/\s+/g, ' '))
    .superRefine(withinLimits(limits));
}
