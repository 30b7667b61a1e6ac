import type { Flow } from '../../models/flow';
import { Attention } from './Attention';
import { ImportStudents } from './ImportStudents';
import { Inbox } from './Inbox';
import { InboxMessage } from './InboxMessage';
import { MoveBalance } from './MoveBalance';
import { PrintClass } from './PrintClass';
import { StaffList } from './StaffList';
import { StudentEntries } from './StudentEntries';
import { EditStudent, NewStudent } from './StudentForm';
import { StudentRecord } from './StudentRecord';
import { Students } from './Students';

/** What an admin has beyond other staff. */
export const officeFlow: Flow = {
  tabs: {
    Students: {
      component: Students,
      path: 'students',
      label: 'staff.tabs.students',
      icon: 'user-graduate',
    },
  },
  screens: {
    NewStudent: { component: NewStudent, path: 'new-student' },
    StudentRecord: { component: StudentRecord, path: 'students/:studentId' },
    EditStudent: { component: EditStudent, path: 'students/:studentId/edit' },
    StudentEntries: {
      component: StudentEntries,
      path: 'students/:studentId/entries',
    },
    MoveBalance: { component: MoveBalance, path: 'students/:studentId/move' },
    ImportStudents: { component: ImportStudents, path: 'import' },
    PrintClass: { component: PrintClass, path: 'print' },
    StaffList: { component: StaffList, path: 'staff' },
    Attention: { component: Attention, path: 'attention' },
    Inbox: { component: Inbox, path: 'inbox' },
    InboxMessage: { component: InboxMessage, path: 'inbox/:status/:messageId' },
  },
};
