import { expect, test } from 'vitest';
import { createVault } from '../../src/platform/vault';

test('a token that was once accepted vouches for no other purpose, spelling or key', () => {
  const vault = createVault('one key');
  const token = vault.sign('access', { sessionId: 'a' });
  expect(vault.verify('access', token)).toEqual({ sessionId: 'a' });
  expect(vault.verify('access', token)).toEqual({ sessionId: 'a' });
  expect(vault.verify('ticket', token)).toBeUndefined();
  expect(vault.verify('access', token.slice(0, -1))).toBeUndefined();
  expect(createVault('another').verify('access', token)).toBeUndefined();
});
