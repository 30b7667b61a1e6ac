import { screen } from '@testing-library/react-native';
import { aUser, renderApp } from './support';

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
