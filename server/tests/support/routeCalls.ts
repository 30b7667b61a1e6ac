import { newEmail, PASSWORD, type World } from './world';

/** A school with one of everything, and everyone who might call about it. */
export async function furnishedSchool(world: World) {
  const [school, otherSchool] = [await world.school(), await world.school()];
  const [parent, otherParent] = [await world.user(), await world.user()];
  const child = await school.student({ balance: 5000, parents: [parent] });
  const sibling = await school.student({ parents: [parent] });
  const classmate = await school.student({ parents: [otherParent] });
  const leaver = await school.student();
  await school.admin.patch(`/students/${leaver.id}`, { status: 'archived' });
  const topup = await parent.post('/topups', {
    studentId: child.id,
    amount: 2000,
  });
  await world.sandbox.deliver(
    world.sandbox.attempt(world.sandbox.payments.get(topup.reference), true)[0],
  );
  const spent = await school.cash(classmate, 350);
  await school.serve(classmate);
  await school.cashier.post(`/transactions/${spent.id}/reverse`, {
    reason: 'Mistake',
  });
  const asStudent = ({ id }) =>
    world.user({ role: 'student', schoolId: school.id, studentId: id });
  return {
    school,
    child,
    sibling,
    leaver,
    topup,
    shortfallId: spent.id,
    entry: await school.cash(child, 100),
    colleague: await world.user({ role: 'staff', schoolId: school.id }),
    message: await parent.post('/support', { subject: 'Hello', body: 'Hello' }),
    linkCode: (
      await school.admin.post(
        `/students/${(await school.student()).id}/link-codes`,
      )
    ).code,
    callers: {
      stranger: world.stranger,
      otherParent,
      otherStudent: await asStudent(classmate),
      otherAdmin: otherSchool.admin,
      student: await asStudent(child),
      parent,
      staff: school.cashier,
      admin: school.admin,
    },
  };
}

const FAMILIES = 'otherParent otherStudent student parent';
const USERS = `${FAMILIES} otherAdmin staff admin`;
const ANYONE = `stranger ${USERS}`;
const IN_REACH = 'student parent staff admin';

interface Call {
  /** Who gets past the guards. Everyone else must get 401, 403 or 404. */
  allowed: string;
  params?: object;
  query?: object;
  body?: any;
  /** What those allowed get, where the call cannot succeed. */
  ends?: string;
}

/** One valid call of every route, about the furnished school. */
export function routeCalls({
  school,
  child,
  sibling,
  leaver,
  topup,
  entry,
  callers,
  ...more
}): Record<string, Call> {
  const params = { id: child.id };
  const studentId = child.id;
  const account = { name: 'Ana', password: PASSWORD, consent: true };
  const range = { from: '2026-09-01', to: '2026-09-30' };
  const filter = {
    ...range,
    type: 'meal',
    q: '3.50',
    paidByMe: 'false',
    cursor: '',
    limit: '5',
  };
  return {
    health: { allowed: ANYONE },
    register: { allowed: ANYONE, body: { ...account, email: newEmail() } },
    login: {
      allowed: ANYONE,
      body: { email: more.colleague.email, password: PASSWORD },
    },
    resendCode: {
      allowed: ANYONE,
      body: { challengeId: 'x' },
      ends: '401 challenge_ended',
    },
    verifyCode: {
      allowed: ANYONE,
      body: { challengeId: 'x', code: '123456' },
      ends: '401 challenge_ended',
    },
    refresh: {
      allowed: ANYONE,
      body: { refreshToken: 'x' },
      ends: '401 unauthorized',
    },
    logout: { allowed: ANYONE, body: { refreshToken: 'x' } },
    forgotPassword: { allowed: ANYONE, body: { email: newEmail() } },
    resetPassword: {
      allowed: ANYONE,
      body: { token: 'x', password: PASSWORD },
      ends: '400 link_invalid',
    },
    acceptInvitation: {
      allowed: ANYONE,
      body: { ...account, token: 'x' },
      ends: '400 link_invalid',
    },
    receiveWebhook: {
      allowed: ANYONE,
      params: { schoolId: school.id },
      body: '{}',
      ends: '401 bad_signature',
    },

    getAccount: { allowed: USERS },
    updateAccount: {
      allowed: USERS,
      body: { name: 'Ana', language: 'en', notificationsEnabled: true },
    },
    changePassword: {
      allowed: USERS,
      body: { currentPassword: PASSWORD, password: PASSWORD },
    },
    exportAccount: { allowed: USERS },
    deleteAccount: {
      allowed: USERS,
      body: { password: 'wrong' },
      ends: '403 wrong_password',
    },
    registerDevice: { allowed: USERS, body: { platform: 'ios', token: 'x' } },
    unregisterDevice: { allowed: USERS },
    listNotifications: { allowed: USERS, query: { cursor: '' } },
    contactSupport: {
      allowed: IN_REACH,
      body: { subject: 'Hi', body: 'Hi', studentId },
    },

    listChildren: { allowed: 'otherParent parent' },
    linkChild: { allowed: 'otherParent parent', body: { code: more.linkCode } },
    updateChild: { allowed: 'parent', params, body: { lowThreshold: 500 } },
    unlinkChild: { allowed: 'parent', params },
    getOwnStudent: { allowed: 'otherStudent student' },
    getQrCodes: { allowed: 'student', params },

    listStudentTransactions: { allowed: IN_REACH, params, query: filter },
    listMeals: { allowed: IN_REACH, params, query: { ...range, cursor: '' } },
    getSummary: { allowed: IN_REACH, params, query: range },
    getStatementPdf: { allowed: IN_REACH, params, query: range },
    getStudentCsv: { allowed: IN_REACH, params, query: filter },
    getTransaction: { allowed: IN_REACH, params: entry },
    getReceiptPdf: {
      allowed: IN_REACH,
      params: entry,
      query: { language: 'fr' },
    },
    listActivity: {
      allowed: 'student parent',
      query: { ...filter, studentId },
    },
    getActivityTotals: {
      allowed: 'student parent',
      query: { ...filter, studentId },
    },
    getActivityCsv: {
      allowed: 'student parent',
      query: { ...filter, studentId },
    },
    getSpending: {
      allowed: 'student parent',
      query: { ...range, bucket: 'day', monthsBack: '1', studentId },
    },
    listSchoolTransactions: {
      allowed: 'staff admin',
      query: { ...filter, studentId },
    },
    getSchoolTotals: {
      allowed: 'staff admin',
      query: { ...filter, studentId },
    },
    getSchoolCsv: { allowed: 'staff admin', query: { ...filter, studentId } },

    createTopup: {
      allowed: 'parent',
      body: { studentId, amount: 500, siblings: [] },
    },
    listOpenTopups: { allowed: 'otherParent parent' },
    getTopup: { allowed: 'parent admin', params: topup },
    checkTopup: { allowed: 'parent admin', params: topup },
    refundTopup: {
      allowed: 'admin',
      params: topup,
      body: { studentId, amount: 100 },
    },
    payOut: { allowed: 'admin', body: { studentId, amount: 100 } },
    transfer: {
      allowed: 'parent admin',
      body: { fromStudentId: studentId, toStudentId: sibling.id, amount: 100 },
    },
    listAttention: { allowed: 'otherAdmin admin' },
    resolveAttention: { allowed: 'admin', params: { id: more.shortfallId } },

    scan: { allowed: 'staff admin', body: { studentId } },
    checkIn: {
      allowed: 'staff admin',
      body: { studentId, localDate: '2026-09-04' },
    },
    recordCounterTopup: {
      allowed: 'staff admin',
      body: { studentId, amount: 100, method: 'cash' },
    },
    undo: {
      allowed: 'staff admin',
      params: entry,
      body: { reason: 'Mistake' },
    },
    getDashboard: { allowed: 'otherAdmin staff admin' },

    getSchool: { allowed: 'otherAdmin staff admin' },
    updateSchool: { allowed: 'otherAdmin admin', body: { mealPrice: 400 } },
    listStaff: { allowed: 'otherAdmin admin' },
    inviteStaff: {
      allowed: 'otherAdmin admin',
      body: { email: newEmail(), isAdmin: false },
    },
    withdrawInvitation: {
      allowed: 'otherAdmin admin',
      query: { email: newEmail() },
    },
    updateStaff: {
      allowed: 'admin',
      params: more.colleague,
      body: { disabled: false },
    },
    listStudents: {
      allowed: 'otherAdmin staff admin',
      query: { q: 'zo', cursor: '', status: 'active' },
    },
    listClasses: { allowed: 'otherAdmin staff admin' },
    getStudent: { allowed: 'staff admin', params },
    createStudent: {
      allowed: 'otherAdmin admin',
      body: {
        firstName: 'A',
        lastName: 'B',
        className: 'C',
        externalId: '1',
        cardCode: '1',
      },
    },
    updateStudent: {
      allowed: 'admin',
      params,
      body: { className: '4A', externalId: null },
    },
    reissueCard: { allowed: 'admin', params },
    createLinkCode: { allowed: 'admin', params },
    inviteStudent: {
      allowed: 'admin',
      params: sibling,
      body: { email: newEmail() },
    },
    listGuardians: { allowed: 'admin', params },
    removeGuardian: {
      allowed: 'admin',
      params: { ...params, guardianId: callers.parent.id },
    },
    eraseStudent: { allowed: 'admin', params: leaver },
    importStudents: {
      allowed: 'otherAdmin admin',
      query: { dryRun: 'false' },
      body: 'id,first name,last name\n9,A,B',
    },
    printCards: { allowed: 'admin', query: { studentId } },
    printLetters: { allowed: 'admin', body: { studentId } },
    listSupportMessages: { allowed: 'otherAdmin admin', query: { cursor: '' } },
    answerSupportMessage: {
      allowed: 'admin',
      params: more.message,
      body: { reply: 'Hi' },
    },
  };
}

export function pathOf(route, { params = {}, query = {} }) {
  const filled = route.path.replace(/:(\w+)/g, (_, name) =>
    encodeURIComponent(params[name]),
  );
  return `${filled}?${new URLSearchParams(query)}`;
}
