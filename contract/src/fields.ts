import * as z from 'zod';
import { failsWith } from './errors';
import { languages } from './language';

const PAGE_SIZE = 50;
export const PAGE_SIZE_MAX = 200;

const anyText = z.string(failsWith('required'));
const NO_CONTROLS = /^[^\p{Cc}\p{Cs}\u202a-\u202e]*$/u;
const NO_CONTROLS_BUT_BREAKS = /^(?:[^\p{Cc}\p{Cs}]|[\n\r\t])*$/u;

export const optionalLine = (max: number): z.ZodString =>
  anyText
    .trim()
    .max(max, failsWith('too_long'))
    .regex(NO_CONTROLS, failsWith('control_characters'));

export const line = (max: number): z.ZodString =>
  optionalLine(max).min(1, failsWith('required'));

export const paragraphs = (max: number): z.ZodString =>
  anyText
    .trim()
    .min(1, failsWith('required'))
    .max(max, failsWith('too_long'))
    .regex(NO_CONTROLS_BUT_BREAKS, failsWith('control_characters'));

export const id = line(100);
export const token = line(1000);
export const instant = z.iso.datetime();
export const language = z.enum(languages);
export const personName = line(100);

export const localDate = z.iso
  .date(failsWith('date_invalid'))
  .refine(date => date >= '1970' && date < '3000', failsWith('date_invalid'));

export const email = anyText
  .trim()
  .toLowerCase()
  .max(254, failsWith('too_long'))
  .regex(z.regexes.email, failsWith('email_invalid'));

export const password = anyText
  .min(1, failsWith('required'))
  .max(200, failsWith('too_long'));

export const newPassword = anyText
  .max(200, failsWith('too_long'))
  .refine(
    text => text.length >= 10 && /\p{L}/u.test(text) && /\d/.test(text),
    failsWith('password_weak'),
  );

export const consent = z
  .boolean(failsWith('consent_required'))
  .refine(given => given, failsWith('consent_required'));

export const emailedCode = anyText
  .overwrite(text => text.replace(/\s/g, ''))
  .regex(/^\d{6}$/, failsWith('code_format'));

export const linkCode = anyText
  .overwrite(text => text.replace(/[\s-]/g, '').toUpperCase())
  .regex(/^[A-Z0-9]{8}$/, failsWith('link_code_format'));

export const cardCode = anyText
  .trim()
  .regex(/^[A-Za-z0-9-]{1,40}$/, failsWith('card_code_format'));

/** A yes or no in a query string. */
export const flag = z
  .union([z.boolean(), z.stringbool()])
  .meta({ description: 'true or false' });

export const byId = z.object({ id });
export const done = z.object({ ok: z.literal(true) });

export const paging = {
  cursor: optionalLine(300).optional(),
  limit: z.coerce
    .number<number>()
    .int()
    .min(1)
    .max(PAGE_SIZE_MAX)
    .default(PAGE_SIZE),
};

export const period = { from: localDate.optional(), to: localDate.optional() };

export const periodInOrder = z.refine<{ from?: string; to?: string }>(
  ({ from, to }) => !from || !to || from <= to,
  { ...failsWith('range_reversed'), path: ['to'] },
);

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item>(item: z.ZodType<Item>): z.ZodType<Page<Item>> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
