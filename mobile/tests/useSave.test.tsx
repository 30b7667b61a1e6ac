import { routes } from '@cafeteria/contract';
import {
  act,
  fireEvent,
  renderHook,
  screen,
} from '@testing-library/react-native';
import { useSave } from '../context/useSave';
import { ApiError } from '../models/ApiError';
import { later, renderApp, server, settle, timedOut } from './support';

test('a double tap runs once', async () => {
  const reply = later();
  const action = jest.fn(reply.handler);
  const { result } = renderHook(() => useSave(action));
  await act(async () => {
    void result.current.run();
    void result.current.run();
  });
  expect(result.current.busy).toBe(true);
  await act(async () => reply.give({}));
  expect(action).toHaveBeenCalledTimes(1);
  expect(result.current.busy).toBe(false);
});

test('an input keeps its idempotency key until it succeeds', async () => {
  const action = jest
    .fn()
    .mockRejectedValueOnce(new ApiError('timeout'))
    .mockRejectedValueOnce(new ApiError('timeout'));
  const { result } = renderHook(() => useSave(action));
  for (const amount of [2000, 500, 2000, 2000])
    await act(() => result.current.run({ amount }));
  const [first, other, retry, next] = action.mock.calls.map(([, key]) => key);
  expect(retry).toBe(first);
  expect(new Set([first, other, next]).size).toBe(3);
});

test('a form that times out keeps its text and offers Retry', async () => {
  server.on(routes.contactSupport, () => Promise.reject(timedOut()));
  await renderApp({ screen: 'Support', params: { subject: 'Receipt 42' } });
  fireEvent.changeText(screen.getByLabelText('Message'), 'Why?');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  expect(await screen.findByText(/took too long/)).toBeVisible();

  server.on(routes.contactSupport, {});
  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));
  await settle();
  expect(screen.getByText('Message sent')).toBeVisible();
  expect(server.requestsTo(routes.contactSupport)[1].body).toEqual({
    subject: 'Receipt 42',
    body: 'Why?',
  });
});
