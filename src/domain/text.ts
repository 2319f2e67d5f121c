import * as v from 'valibot';
import { UserError } from './errors';

/** Counts an emoji or any other character outside the basic plane once. */
export function lengthOf(text: string): number {
  return [...text].length;
}

/** One line of text, without stray or invisible spaces. */
export function tidy(text: string): string {
  return text
    .normalize('NFC')
    .replace(/[\u200B\u2060\uFEFF]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export function count(amount: number, one: string, many = `${one}s`): string {
  return `${amount} ${amount === 1 ? one : many}`;
}

function atMost(max: number): v.GenericValidation<string> {
  return v.check(
    (text: string) => lengthOf(text) <= max,
    ({ input }) => `Use at most ${max} characters. This has ${lengthOf(input)}.`,
  );
}

export function optionalLine(max: number): v.GenericSchema<string> {
  return v.pipe(v.string(), v.transform(tidy), atMost(max));
}

export function requiredLine(max: number, whenEmpty: string): v.GenericSchema<string> {
  return v.pipe(optionalLine(max), v.nonEmpty(whenEmpty));
}

export const nameSchema = requiredLine(80, 'Enter a name.');
export const viewNameSchema = requiredLine(40, 'Name this view.');
export const labelSchema = optionalLine(80);
export const skuSchema = optionalLine(64);
export const materialsSchema = optionalLine(200);
export const skipReasonSchema = requiredLine(280, 'Give a reason.');
export const lightingNotesSchema = v.pipe(v.string(), atMost(4000));

/** The message to show beside a field, or null when its value is fine. */
export function problemWith(schema: v.GenericSchema, value: unknown): string | null {
  return v.safeParse(schema, value).issues?.[0].message ?? null;
}

/** Validates a command's input by the same schema as its form. */
export function accept<Schema extends v.GenericSchema>(
  schema: Schema,
  value: v.InferInput<Schema>,
): v.InferOutput<Schema> {
  const result = v.safeParse(schema, value);
  if (!result.success) throw new UserError(result.issues[0].message);
  return result.output;
}
