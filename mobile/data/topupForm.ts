import {
  formatDecimal,
  onlineAmount,
  routes,
  typedAmount,
  type Language,
} from '@cafeteria/contract';
import * as z from 'zod';
import type { TopupRequest } from '../models/payment';

export const typedTopup = typedAmount(onlineAmount);

const share = z.object({ studentId: z.string(), amount: typedTopup });
const typedRequest = share.extend({ siblings: z.array(share) });

export type TopupFields = z.input<typeof typedRequest>;

/** It has the request's own shape, so each of the API's rules blames the right field. */
export const topupForm: z.ZodType<TopupRequest, TopupFields> = typedRequest
  .transform((request): z.input<typeof routes.createTopup.body> => request)
  .pipe(routes.createTopup.body);

export function fieldsOf(
  request: TopupRequest,
  language: Language,
): TopupFields {
  const typed = ({ studentId, amount }: z.output<typeof share>) => ({
    studentId,
    amount: formatDecimal(amount, language),
  });
  return { ...typed(request), siblings: request.siblings.map(typed) };
}

type TypedShare = Partial<z.input<typeof share>>;

export function amountsIn(
  fields: TypedShare & { siblings?: TypedShare[] },
): string[] {
  return [fields, ...(fields.siblings ?? [])].map(({ amount }) => amount ?? '');
}
