import { DAY_MS, type Language } from '@cafeteria/contract';
import { forEachDueBatch, nextTryAt } from '../db/dueWork';
import { precompiledWrite } from '../db/precompiled';
import type { Tables } from '../db/schema';
import { newId } from '../platform/random';
import type { Services } from '../services';

export interface Wording {
  subject: string;
  text: string;
}
export interface Mail extends Wording {
  to: string;
  replyTo?: string;
}

/** A message in each language. */
export type Template<Facts> = Record<Language, (facts: Facts) => Wording>;

export interface Mailer {
  /** Throws if a later try might work. */
  send(mail: Mail, id: string): Promise<void>;
}

interface QueuedMail extends Mail {
  /** The ids of the users and students whom the mail names. */
  about?: string[];
  usefulForMs?: number;
}

const RETRY_MINIMUM_MS = 5000;

const insertMail = precompiledWrite((db, rows: Tables['outbox'][]) =>
  db.insertInto('outbox').values(rows),
);

/** Call it in the transaction of the mail's cause: both happen, or neither. */
export async function queueMail(
  { db, clock, vault }: Services,
  ...mails: QueuedMail[]
): Promise<void> {
  if (mails.length === 0) return;
  const now = clock.now();
  await insertMail(
    db,
    mails.map(({ about = [], usefulForMs = 7 * DAY_MS, ...mail }) => ({
      id: newId(),
      sealedMail: vault.seal(mail),
      about: about.join(' '),
      createdAt: now,
      dueAt: now,
      expiresAt: now + usefulForMs,
    })),
  );
}

export async function discardMailAbout(
  { db }: Services,
  id: string,
): Promise<void> {
  await db.deleteFrom('outbox').where('about', 'like', `%${id}%`).execute();
}

export function sendDueMail(
  services: Services,
  mailer: Mailer,
  signal?: AbortSignal,
): Promise<void> {
  const { db, clock, vault, log } = services;

  async function finishes(row: Tables['outbox']): Promise<string[]> {
    if (row.expiresAt <= clock.now()) {
      log.warn({ mailId: row.id }, 'mail expired unsent');
      return [row.id];
    }
    try {
      await mailer.send(vault.open(row.sealedMail), row.id);
      return [row.id];
    } catch (err) {
      log.warn({ err, mailId: row.id }, 'mail will be tried again');
      await db
        .updateTable('outbox')
        .set({ dueAt: nextTryAt(clock.now(), row.createdAt, RETRY_MINIMUM_MS) })
        .where('id', '=', row.id)
        .execute();
      return [];
    }
  }

  async function sendBatch(rows: Tables['outbox'][]): Promise<void> {
    const oldestFirst = rows.toSorted((a, b) => (a.id < b.id ? -1 : 1));
    const ids = (await Promise.all(oldestFirst.map(finishes))).flat();
    if (ids.length > 0)
      await db.deleteFrom('outbox').where('id', 'in', ids).execute();
  }

  return forEachDueBatch(services, 'outbox', sendBatch, signal);
}
