import * as z from 'zod';
import * as field from '../fields';
import type { Route } from '../route';

const supportMessage = z.object({
  id: field.id,
  userId: field.id,
  senderName: z.string(),
  senderEmail: z.string(),
  subject: z.string(),
  body: z.string(),
  status: z.enum(['open', 'answered']),
  reply: z.string().nullable(),
  createdAt: field.instant,
});
export type SupportMessage = z.output<typeof supportMessage>;

export const supportRoutes = {
  contactSupport: {
    method: 'POST',
    path: '/support',
    summary:
      'Write to a school’s admins. `studentId` picks the school; the default is the first child’s',
    audience: 'user',
    body: z.object({
      subject: field.line(150),
      body: field.paragraphs(5000),
      studentId: field.id.optional(),
    }),
    response: supportMessage,
  },
  listSupportMessages: {
    method: 'GET',
    path: '/support',
    summary: 'The school’s inbox, newest first',
    audience: 'admin',
    query: z.object({
      ...field.paging,
      status: supportMessage.shape.status.optional(),
    }),
    response: field.pageOf(supportMessage),
  },
  answerSupportMessage: {
    method: 'POST',
    path: '/support/:id/reply',
    summary: 'Answer by email',
    audience: 'admin',
    params: field.byId,
    body: z.object({ reply: field.paragraphs(5000) }),
    response: supportMessage,
  },
} as const satisfies Record<string, Route>;
