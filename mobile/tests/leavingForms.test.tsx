import { routes } from '@cafeteria/contract';
import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  aChild,
  aUser,
  later,
  noConnection,
  page,
  renderApp,
  server,
  settle,
} from './support';

const NOA = { studentId: 'student-1' };

const press = async name => {
  fireEvent.press(await screen.findByRole('button', { name }));
  await settle();
};
const type = async (label, text) => {
  fireEvent.changeText(await screen.findByLabelText(label), text);
  await settle();
};
const question = () => screen.queryByRole('button', { name: 'Keep editing' });

beforeEach(() => {
  server.on(
    routes.listChildren,
    page([
      aChild({ balance: 400 }),
      aChild({ id: 'student-2', firstName: 'Sam' }),
    ]),
  );
  server.on(routes.listOpenTopups, page([]));
});

test.each([
  ['LinkChild', 'Link code'],
  ['MoveMoney', 'Amount'],
  ['TopUp', 'Amount for Noa'],
])('%s asks before it drops typed text', async (name, label) => {
  const navigation = await renderApp({ screen: name, params: NOA });
  await type(label, '23');
  await press('Back');
  await press('Keep editing');
  expect(screen.getByLabelText(label)).toHaveDisplayValue('23');

  await press('Back');
  await press('Discard');
  expect(navigation.getCurrentRoute().name).toBe('Home');
});

test.each([
  ['MoveMoney', 'Amount', /€4.00$/],
  ['TopUp', 'Amount for Noa', '€20.00'],
])('%s does not ask about a chip’s amount', async (name, label, chip) => {
  const navigation = await renderApp({ screen: name, params: NOA });
  await type(label, '23');
  fireEvent.press(screen.getAllByRole('button', { name: chip }).at(-1));
  await press('Back');
  expect(navigation.getCurrentRoute().name).toBe('Home');
});

test('Top up asks about a sibling’s typed amount, and not about the sibling alone', async () => {
  const navigation = await renderApp({ screen: 'TopUp', params: NOA });
  await press('Add Sam');
  await type('Amount for Sam', '23');
  await press('Back');
  await press('Keep editing');
  await type('Amount for Sam', '');
  await press('Back');
  expect(navigation.getCurrentRoute().name).toBe('Home');
});

test('Register still asks after a submission that got no answer', async () => {
  server.on(routes.register, () => {
    throw noConnection();
  });
  await renderApp({ user: null, screen: 'Register' });
  await type('Your name', 'Pat');
  await type('Email', 'pat@example.test');
  await type('Password', 'lunch-time-42');
  fireEvent.press(screen.getByRole('checkbox'));
  await press('Create account');
  expect(server.requestsTo(routes.register)).toHaveLength(1);
  await press('Back');
  expect(question()).toBeVisible();
  await press('Keep editing');
  await type('Your name', 'Patricia');
  await press('Back');
  expect(question()).toBeVisible();
});

describe('a save that answers late', () => {
  const screensOf = navigation =>
    navigation.getRootState().routes.map(route => route.name);

  async function moveSlowly() {
    const reply = later();
    server.on(routes.transfer, reply.handler);
    const navigation = await renderApp({ screen: 'ChildDetail', params: NOA });
    await press('Move money');
    await type('Amount', '1');
    await press('Move money');
    return { navigation, answer: () => act(async () => reply.give({})) };
  }

  test('closes its form without a question', async () => {
    const { navigation, answer } = await moveSlowly();
    await answer();
    expect(screensOf(navigation)).toEqual(['Tabs', 'ChildDetail']);
    expect(question()).toBeNull();
  });

  test('closes no other screen once the user has left', async () => {
    const { navigation, answer } = await moveSlowly();
    await press('Back');
    await answer();
    expect(screensOf(navigation)).toEqual(['Tabs', 'ChildDetail']);
  });

  test('does not put a new student in place of the tabs', async () => {
    const reply = later();
    server.on(routes.createStudent, reply.handler);
    const navigation = await renderApp({
      user: aUser({ role: 'staff', isAdmin: true }),
      screen: 'NewStudent',
    });
    await type('First name', 'Noa');
    await type('Last name', 'Martin');
    await press('Save');
    await press('Back');
    await act(async () => reply.give(aChild()));
    expect(screensOf(navigation)).toEqual(['Tabs']);
  });
});
