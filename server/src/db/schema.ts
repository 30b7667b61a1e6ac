import type {
  Category,
  Language,
  PaymentMethod,
  Role,
  StudentStatus,
  TopupDetail,
  TransactionStatus,
  TransactionType,
} from '@cafeteria/contract';
import type { Kysely } from 'kysely';

// Both engines store instants as epoch milliseconds, days as text, and yes or no as 1 or 0.
export type Bit = 0 | 1;
export const toBit = (value: boolean): Bit => (value ? 1 : 0);

export interface SchoolRow {
  id: string;
  name: string;
  currency: string;
  timezone: string;
  mealPrice: number;
  yearStartMonth: number;
  language: Language;
  sealedProvider: string | null;
  createdAt: number;
}

export interface UserRow {
  id: string;
  email: string;
  name: string;
  passwordHash: string;
  role: Role;
  isAdmin: Bit;
  schoolId: string | null;
  studentId: string | null;
  language: Language;
  notificationsEnabled: Bit;
  consentVersion: string;
  consentAt: number;
  createdAt: number;
  disabledAt: number | null;
  deletionRequestedAt: number | null;
  erasedAt: number | null;
}

export interface StudentRow {
  id: string;
  schoolId: string;
  externalId: string | null;
  firstName: string;
  lastName: string;
  className: string;
  /** Folded to ASCII, last name first, for search and order. */
  searchText: string;
  /** Begins each of the student's receipt numbers. */
  accountCode: string;
  cardCode: string;
  /** `cardCode` in the one spelling that look-ups use. */
  cardKey: string;
  sealedQrSecret: string;
  balance: number;
  lastSeq: number;
  lastPostedAt: number;
  lowThreshold: number;
  /** An alert went out, and the balance has not been above the threshold since. */
  isAlerted: Bit;
  status: StudentStatus;
  createdAt: number;
  erasedAt: number | null;
}

export interface TransactionRow {
  id: string;
  schoolId: string;
  studentId: string;
  type: TransactionType;
  category: Category;
  amount: number;
  method: PaymentMethod;
  status: TransactionStatus;
  actorId: string | null;
  /** Set on every entry that comes of an online payment. */
  payerId: string | null;
  topupId: string | null;
  pspReference: string | null;
  seq: number | null;
  balanceAfter: number | null;
  createdAt: number;
  /** The posting, or for a pending or failed top-up its last change. */
  listedAt: number;
  listedOn: string;
  mealDate: string | null;
  originalId: string | null;
  reversedById: string | null;
  reason: string | null;
  shortfall: number;
  shortfallSettled: number;
}

export interface TopupRow {
  id: string;
  schoolId: string;
  payerId: string;
  paymentId: string;
  amount: number;
  currency: string;
  status: 'pending' | 'succeeded' | 'failed';
  detail: TopupDetail | null;
  paymentUrl: string | null;
  declines: number;
  /** Rises with each provider state applied, so that a stale one is noticed. */
  version: number;
  createdAt: number;
  expiresAt: number;
  dueAt: number | null;
}

/** One child's part of money going back from an online payment. */
export interface PaymentReturnRow {
  id: string;
  topupId: string;
  studentId: string;
  /** The provider's id of the refund or dispute. */
  providerId: string;
  /** What is owed back, whether or not the balance could cover it. */
  amount: number;
  status: 'pending' | 'succeeded' | 'failed';
  transactionId: string;
  createdAt: number;
  dueAt: number | null;
}

export interface WebhookRow {
  id: string;
  topupId: string;
  type: string;
  announcesSuccess: Bit;
  receivedAt: number;
  /** Null once settled. */
  dueAt: number | null;
}

export interface PaymentIssueRow {
  id: string;
  schoolId: string;
  kind:
    | 'paid_unconfirmed'
    | 'mismatch'
    | 'unknown_payment'
    | 'dispute_open'
    | 'dispute_review'
    | 'refund_unconfirmed';
  /** The provider's id of the payment, refund or dispute. */
  reference: string;
  topupId: string | null;
  amount: number;
  currency: string;
  createdAt: number;
  resolvedAt: number | null;
}

export interface EmailLinkRow {
  hash: string;
  purpose: 'reset' | 'invitation';
  email: string;
  schoolId: string | null;
  studentId: string | null;
  isAdmin: Bit;
  expiresAt: number;
}

export interface ChallengeRow {
  id: string;
  email: string;
  userId: string | null;
  /** The account to create once the code proves the address. */
  sealedRegistration: string | null;
  language: Language;
  codeHash: string;
  tries: number;
  expiresAt: number;
}

export interface SupportMessageRow {
  id: string;
  userId: string;
  schoolId: string | null;
  subject: string;
  body: string;
  reply: string | null;
  status: 'open' | 'answered';
  createdAt: number;
}

export interface Tables {
  keyCheck: { id: number; digest: string };
  schools: SchoolRow;
  students: StudentRow;
  users: UserRow;
  sessions: {
    id: string;
    userId: string;
    createdAt: number;
    expiresAt: number;
  };
  refreshTokens: { hash: string; sessionId: string; usedAt: number | null };
  challenges: ChallengeRow;
  emailLinks: EmailLinkRow;
  counters: { key: string; count: number; expiresAt: number };
  guardianLinks: {
    id: string;
    parentId: string;
    studentId: string;
    createdAt: number;
  };
  linkCodes: {
    hash: string;
    studentId: string;
    expiresAt: number;
    usedAt: number | null;
  };
  topups: TopupRow;
  transactions: TransactionRow;
  idempotencyKeys: { key: string; requestHash: string; resultId: string };
  paymentReturns: PaymentReturnRow;
  webhooks: WebhookRow;
  paymentIssues: PaymentIssueRow;
  outbox: {
    id: string;
    sealedMail: string;
    /** The ids of the users and students whom the mail names, for erasure. */
    about: string;
    createdAt: number;
    dueAt: number | null;
    expiresAt: number;
  };
  notifications: {
    id: string;
    userId: string;
    kind: 'low_balance';
    studentId: string;
    title: string;
    body: string;
    createdAt: number;
  };
  devices: {
    sessionId: string;
    userId: string;
    platform: string;
    token: string;
    updatedAt: number;
  };
  supportMessages: SupportMessageRow;
}

export type Db = Kysely<Tables>;
export type Engine = 'sqlite' | 'postgres';
