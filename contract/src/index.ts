export * from './dates';
export * from './errors';
export * from './labels';
export * from './language';
export * from './money';
export * from './route';
export * as field from './fields';
export type { Page } from './fields';
export type {
  Category,
  Child,
  Meal,
  PaymentMethod,
  Role,
  School,
  Student,
  StudentStatus,
  TopupDetail,
  Transaction,
  TransactionStatus,
  TransactionType,
  User,
} from './entities';
export { routes } from './routes';
export { PRIVACY_NOTICE_VERSION, type Session } from './routes/accounts';
export { LATE_MEAL_DAYS, type Dashboard, type Scan } from './routes/counter';
export type { Notification } from './routes/family';
export type {
  Figures,
  HistoryFilter,
  Spending,
  Summary,
  Totals,
  TransactionDetail,
} from './routes/history';
export {
  IMPORT_MAX_BYTES,
  IMPORT_MAX_ROWS,
  studentFields,
  type ImportResult,
  type StaffMember,
} from './routes/office';
export type { SupportMessage } from './routes/support';
export type { AttentionItem, Refund, Topup } from './routes/topups';
