import { routes } from '@cafeteria/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { shareAsync } from 'expo-sharing';
import { AppState, Linking } from 'react-native';
import {
  aTransaction,
  aUser,
  noConnection,
  page,
  refusal,
  renderApp,
  savedFiles,
  server,
  setOnline,
  settle,
} from './support';

const mockPermission = { now: {}, afterAsking: {}, asked: 0 };

jest.mock('expo-camera', () => ({
  CameraView: 'CameraView',
  useCameraPermissions: jest
    .requireActual('expo-modules-core')
    .createPermissionHook({
      getMethod: async () => mockPermission.now,
      requestMethod: async () => {
        mockPermission.asked += 1;
        mockPermission.now = mockPermission.afterAsking;
        return mockPermission.now;
      },
    }),
}));

const permission = (status, canAskAgain = true) => ({
  status,
  canAskAgain,
  granted: status === 'granted',
});

const aStudent = firstName => ({
  id: firstName,
  firstName,
  lastName: 'Martin',
  className: '4A',
  status: 'active',
  balance: 1000,
});

const open = (name, params = undefined) =>
  renderApp({ user: aUser({ role: 'staff' }), screen: name, params });
const cameras = () => screen.UNSAFE_queryAllByType('CameraView' as any);
const button = name => screen.getByRole('button', { name });
const press = async name => {
  fireEvent.press(button(name));
  await settle();
};
const read = (...codes) => {
  const { onBarcodeScanned } = cameras()[0].props;
  return act(async () => codes.forEach(data => onBarcodeScanned({ data })));
};
const lookUps = () => server.requestsTo(routes.scan).map(({ body }) => body);

beforeEach(() => {
  Object.assign(mockPermission, { now: permission('granted'), asked: 0 });
  server.on(routes.getSchool, { currency: 'EUR', mealPrice: 350 });
  server.on(routes.getDashboard, {
    localDate: '2026-10-05',
    checkIns: 0,
    mealsServed: 0,
    topups: { cash: 0, cardTerminal: 0, online: 0 },
    paidOut: 0,
    revenue: 0,
  });
  server.on(routes.getStudent, ({ params }) => aStudent(params.id));
  server.on(routes.listStudents, page([aStudent('Ada')]));
  server.on(routes.scan, ({ body }) => ({
    student: aStudent(body.code ?? body.studentId),
    mealPrice: 350,
    ticket: 'ticket',
  }));
  server.on(routes.checkIn, {
    transaction: aTransaction({ studentName: 'Ada Martin', balanceAfter: 650 }),
  });
});

describe('the camera', () => {
  test('is asked for when Scan first opens, and reads QR codes and cards', async () => {
    mockPermission.now = permission('undetermined');
    mockPermission.afterAsking = permission('granted');
    await open('Scan');
    expect(mockPermission.asked).toBe(1);
    expect(cameras()[0].props.barcodeScannerSettings.barcodeTypes).toEqual(
      expect.arrayContaining(['qr', 'code128']),
    );
  });

  test('when denied leaves an explanation, the settings and the search', async () => {
    const openSettings = jest.spyOn(Linking, 'openSettings');
    mockPermission.now = permission('denied', false);
    await open('Scan');
    expect(screen.getByText(/camera is turned off/)).toBeVisible();
    expect([cameras().length, mockPermission.asked]).toEqual([0, 0]);
    await press('Open settings');
    expect(openSettings).toHaveBeenCalled();

    const search = screen.getByLabelText('Name or card number');
    fireEvent.changeText(search, 'a');
    fireEvent.changeText(search, 'ada');
    fireEvent.press(
      await screen.findByText('Ada Martin', {}, { timeout: 20_000 }),
    );
    await settle();
    expect(button('Confirm')).toBeEnabled();
    expect(server.requestsTo(routes.listStudents)).toHaveLength(1);
  });

  test('starts on the return from the settings, and stops in the background', async () => {
    const goTo = state =>
      act(async () => {
        AppState.currentState = state;
        (AppState.addEventListener as jest.Mock).mock.calls.forEach(
          ([, listener]) => listener(state),
        );
      });
    mockPermission.now = permission('denied', false);
    await open('Scan');
    await goTo('background');
    mockPermission.now = permission('granted');
    await goTo('active');
    expect(cameras()).toHaveLength(1);
    await goTo('background');
    expect(cameras()).toHaveLength(0);
    await goTo('active');
  });

  test('says so when it cannot start', async () => {
    await open('Scan');
    await act(async () => cameras()[0].props.onMountError());
    expect(screen.getByText('The camera could not start')).toBeVisible();
    await press('Retry');
    expect(cameras()).toHaveLength(1);
  });
});

test('five reads of one code, then another while Confirm is open, are one look-up', async () => {
  await open('Scan');
  const { onBarcodeScanned } = cameras()[0].props;
  await read('Ada', 'Ada', 'Ada', 'Ada', 'Ada');
  await act(async () => onBarcodeScanned({ data: 'Ben' }));
  expect(lookUps()).toEqual([{ code: 'Ada' }]);
  expect(screen.getByRole('heading', { name: 'Ada Martin' })).toBeVisible();
  expect(cameras()).toHaveLength(0);
});

test('the child just served, still in view, does not hold up the next', async () => {
  await open('Scan');
  await read('Ada');
  await press('Confirm');
  expect(screen.getByText('Ada Martin served')).toBeVisible();
  await read('Ada', 'Ben');
  expect(lookUps()).toEqual([{ code: 'Ada' }, { code: 'Ben' }]);
});

test('a refused code in view is looked up once', async () => {
  server.on(routes.scan, () => {
    throw refusal('already_served', { params: { time: '12:05' } });
  });
  await open('Scan');
  await read('Ada');
  await read('Ada');
  expect(screen.getByText('Already served at 12:05')).toBeVisible();
  expect(lookUps()).toHaveLength(1);
});

test('Retry after a lost reply repeats the same request, though the money is gone', async () => {
  await open('ConfirmMeal', { studentId: 'Ada' });
  server.on(routes.checkIn, () => {
    throw noConnection();
  });
  await press('Confirm');
  server.on(routes.getStudent, { ...aStudent('Ada'), balance: 0 });
  await setOnline(false);
  await setOnline(true);
  await press('Retry');
  const [first, second] = server.requestsTo(routes.checkIn);
  expect(second.headers['Idempotency-Key']).toBe(
    first.headers['Idempotency-Key'],
  );
});

test('acceptance check 10: offline, Scan shows the bar and Confirm is disabled', async () => {
  await open('Scan');
  await read('Ada');
  await setOnline(false);
  const expectOffline = () => {
    expect(screen.getByText(/Offline – last updated/)).toBeVisible();
    expect(
      screen.getByText('No connection, serve and record later'),
    ).toBeVisible();
    expect(button('Confirm')).toBeDisabled();
  };
  expectOffline();
  await press('Cancel');
  expectOffline();
  expect(cameras()).toHaveLength(0);
  expect(server.requestsTo(routes.checkIn)).toEqual([]);
});

test.each([
  ['12,50', 1250],
  ['12.5', 1250],
  [' 12.50 ', 1250],
  ['€12.50', 1250],
  ['19.99', 1999],
  ['8,20', 820],
  ['1.000', undefined],
  ['1e2', undefined],
  ['-20', undefined],
  ['40012345', undefined],
])('a counter top-up typed "%s" records %s', async (typed, amount) => {
  server.on(routes.recordCounterTopup, { transaction: aTransaction() });
  await open('RecordTopup', { studentId: 'Ada' });
  fireEvent.changeText(screen.getByLabelText('Amount'), typed);
  await press('Save top-up');
  const [sent] = server.requestsTo(routes.recordCounterTopup);
  expect(sent?.body.amount).toBe(amount);
  expect(screen.queryAllByRole('alert')).toHaveLength(amount ? 0 : 1);
});

test('the CSV of the school’s today goes to the share sheet from app storage', async () => {
  const byMethod = { cash: 0, card_terminal: 0, card_online: 0, balance: -350 };
  server.on(routes.listSchoolTransactions, page([aTransaction()]));
  server.on(routes.getSchoolTotals, page([{ currency: 'EUR', byMethod }]));
  server.on(routes.getSchoolCsv, new Uint8Array([1, 2, 3]).buffer);
  await open('StaffHistory', { type: 'meal' });
  await press('Export CSV');

  expect(server.requestsTo(routes.getSchoolCsv)[0].query).toEqual({
    from: '2026-10-05',
    to: '2026-10-05',
    type: 'meal,reversal',
    category: 'meal',
    language: 'en',
  });
  const uri = 'file:///app/cache/saved/transactions_2026-10-05.csv';
  expect([...savedFiles.get(uri)]).toEqual([1, 2, 3]);
  expect(shareAsync).toHaveBeenCalledWith(
    uri,
    expect.objectContaining({ mimeType: 'text/csv' }),
  );
});

test('an entry of an earlier day sends a cashier to the admin', async () => {
  server.on(routes.getTransaction, {
    transaction: aTransaction({ listedOn: '2026-10-02' }),
    schoolName: 'Hill School',
    className: '4A',
    paidBy: null,
  });
  await open('Receipt', { transactionId: 'entry-1' });
  expect(screen.getByText(/Only an admin can undo/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Undo' })).toBeNull();
});

test('History ignores what a mistyped address asks for', async () => {
  server.on(routes.listSchoolTransactions, page([]));
  await open('StaffHistory', { from: 'x', to: '2026-13-45', type: 'y' });
  expect(server.requestsTo(routes.listSchoolTransactions)[0].query).toEqual({
    from: '2026-10-05',
    to: '2026-10-05',
  });
});

test('after a lost reply, another amount is not offered as a Retry', async () => {
  server.on(routes.getStudent, aStudent('Noa'));
  server.on(routes.recordCounterTopup, () => Promise.reject(noConnection()));
  await open('RecordTopup', { studentId: 'Noa' });
  fireEvent.changeText(screen.getByLabelText('Amount'), '20');
  await press('Save top-up');
  await press('Retry');
  expect(button('Retry')).toBeVisible();

  fireEvent.changeText(screen.getByLabelText('Amount'), '25');
  await settle();
  expect(button('Save top-up')).toBeVisible();
});
