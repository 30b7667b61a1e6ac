import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { forgetSession, signOut, startSession } from '../context/session';
import { aSession, aUser, renderApp } from './support';

test('a visitor starts at Sign in', async () => {
  await renderApp({ user: null });
  expect(screen.getByRole('heading', { name: 'Sign in' })).toBeVisible();
});

test.each(['parent', 'student', 'staff'])(
  'a %s can open Account',
  async role => {
    await renderApp({ user: aUser({ role }), screen: 'Account' });
    expect(screen.getByRole('heading', { name: 'Account' })).toBeVisible();
  },
);

describe('after signing in', () => {
  const RECEIPT = { name: 'Receipt', params: { transactionId: 'entry-1' } };
  const atReceipt = () =>
    renderApp({ screen: RECEIPT.name, params: RECEIPT.params });
  const signInAs = async fields => {
    await act(() => startSession(aSession(aUser(fields))));
    await act(async () => jest.runOnlyPendingTimers());
  };
  const startAt = path => {
    jest
      .mocked(Linking.getInitialURL)
      .mockResolvedValueOnce(`cafeteria://app/${path}`);
    return renderApp({ user: null });
  };

  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test('a link opens its page, above home, and only once', async () => {
    const navigation = await startAt('receipts/entry-1');
    await signInAs({});
    expect(navigation.getRootState().routes).toMatchObject([
      { name: 'Tabs' },
      RECEIPT,
    ]);

    await act(() => signOut());
    await signInAs({});
    expect(navigation.getCurrentRoute().name).toBe('Home');
  });

  test('a link to a page that the role lacks leads home', async () => {
    const navigation = await startAt('children/student-1');
    await signInAs({ role: 'staff' });
    expect(navigation.getCurrentRoute().name).toBe('Dashboard');
  });

  test.each([
    ['its own user', {}, RECEIPT],
    ['nobody else', { id: 'another' }, { name: 'Home' }],
  ])('a session that ended brings %s back', async (_, fields, route) => {
    const navigation = await atReceipt();
    await act(() => forgetSession('expired'));
    await signInAs(fields);
    expect(navigation.getCurrentRoute()).toMatchObject(route);
  });
});
