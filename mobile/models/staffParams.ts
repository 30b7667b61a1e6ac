import type {
  LocalDate,
  StudentStatus,
  SupportMessage,
  TransactionType,
} from '@cafeteria/contract';

/** With no period and no dates, the history is today's. */
export interface StaffHistoryParams {
  period?: 'month' | 'all';
  from?: LocalDate;
  to?: LocalDate;
  type?: TransactionType;
  studentId?: string;
}

export interface StaffTabParams {
  Dashboard: undefined;
  Scan: undefined;
  StaffHistory: StaffHistoryParams | undefined;
  Students: { status?: StudentStatus } | undefined;
}

export interface StaffStackParams {
  ConfirmMeal: { studentId: string };
  RecordTopup: { studentId?: string } | undefined;
  EarlierMeal: undefined;
  StudentRecord: { studentId: string };
  StudentEntries: { studentId: string };
  NewStudent: undefined;
  EditStudent: { studentId: string };
  MoveBalance: { studentId: string };
  ImportStudents: undefined;
  PrintClass: undefined;
  StaffList: undefined;
  Attention: undefined;
  Inbox: { status?: SupportMessage['status'] } | undefined;
  InboxMessage: { messageId: string; status: SupportMessage['status'] };
}
