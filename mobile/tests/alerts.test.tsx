import { routes } from '@cafeteria/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';
import '../clients/notifier';
import { signOut } from '../context/session';
import {
  aChild,
  aUser,
  notificationPermission,
  notifications,
  page,
  renderApp,
  server,
} from './support';

const runBackgroundTask = defineTask.mock.calls[0][1];
const wait = ms => act(() => jest.advanceTimersByTimeAsync(ms));
const shownIds = () =>
  notifications.scheduleNotificationAsync.mock.calls.map(
    ([request]) => request.identifier,
  );
const tapOn = studentId => ({
  notification: { request: { content: { data: { studentId } } } },
});

let sent;
const send = id =>
  sent.push({
    id,
    kind: 'low_balance',
    studentId: 'student-1',
    title: 'Low balance',
    body: 'Noa has €8.50 left',
  });

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  sent = [];
  server.on(routes.registerDevice, { ok: true });
  // Pages of two.
  server.on(routes.listNotifications, ({ query }) => {
    const rest = sent.slice(
      sent.findIndex(({ id }) => id === query.cursor) + 1,
    );
    return page(rest.slice(0, 2), rest.length > 2 ? rest[1].id : null);
  });
  server.on(routes.listChildren, page([aChild()]));
});
afterEach(() => jest.useRealTimers());

test('a new device registers, skips old alerts, and shows each new one once', async () => {
  ['a', 'b', 'c'].forEach(send);
  await renderApp();
  expect(server.requestsTo(routes.registerDevice)[0].body.platform).toBe(
    Platform.OS,
  );
  expect(registerTaskAsync).toHaveBeenCalled();

  send('d');
  await wait(45_000);
  send('e');
  await act(() => Promise.all([runBackgroundTask(), runBackgroundTask()]));
  await wait(15_000);
  expect(shownIds()).toEqual(['d', 'e']);
});

test('a tap opens that child, also when it starts the app', async () => {
  notifications.getLastNotificationResponse.mockReturnValueOnce(
    tapOn('student-1'),
  );
  const navigation = await renderApp();
  await wait(0);
  expect(navigation.getCurrentRoute()).toMatchObject({
    name: 'ChildDetail',
    params: { studentId: 'student-1' },
  });

  await act(async () =>
    notifications.addNotificationResponseReceivedListener.mock.lastCall[0](
      tapOn('student-2'),
    ),
  );
  expect(navigation.getCurrentRoute().params).toEqual({
    studentId: 'student-2',
  });
});

test('signing out stops the checks and clears the tray', async () => {
  await renderApp();
  await act(() => signOut());
  const polls = server.requestsTo(routes.listNotifications).length;
  await wait(60_000);
  expect(server.requestsTo(routes.listNotifications)).toHaveLength(polls);
  expect(unregisterTaskAsync).toHaveBeenCalled();
  expect(notifications.dismissAllNotificationsAsync).toHaveBeenCalled();
});

test.each([
  ['staff', aUser({ role: 'staff' })],
  ['a parent who switched them off', aUser({ notificationsEnabled: false })],
])('nothing is polled for %s', async (_, user) => {
  await renderApp({ user });
  await wait(30_000);
  expect(server.requestsTo(routes.listNotifications)).toEqual([]);
});

test.each([
  [[], 0],
  [[aChild()], 1],
])(
  'permission is asked for once there is a child (%#)',
  async (children, times) => {
    notificationPermission.status = 'undetermined';
    server.on(routes.listChildren, page(children));
    await renderApp();
    await wait(30_000);
    expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(times);
  },
);

test('with permission denied the toggle shows "Off in system settings", and leads there', async () => {
  Object.assign(notificationPermission, {
    status: 'denied',
    canAskAgain: false,
  });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderApp({ screen: 'Account' });
  expect(screen.getByText('Off in system settings')).toBeVisible();
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(openSettings).toHaveBeenCalled();
});

test('with permission granted it does not', async () => {
  await renderApp({ screen: 'Account' });
  expect(screen.getByText('Low-balance alerts')).toBeVisible();
  expect(screen.queryByText('Off in system settings')).toBeNull();
});
