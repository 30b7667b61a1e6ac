import {
  createScanGate,
  looksLikeCode,
  OUT_OF_SIGHT_MS,
  PUT_AWAY_MS,
} from '../data/scanGate';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a refused code is ignored until it has been out of sight', () => {
  const gate = createScanGate();
  gate.holdWhileSeen('A');
  for (let read = 0; read < 10; read += 1) {
    jest.advanceTimersByTime(OUT_OF_SIGHT_MS - 1);
    expect(gate.admits('A')).toBe(false);
  }
  expect(gate.admits('B')).toBe(true);
  jest.advanceTimersByTime(OUT_OF_SIGHT_MS);
  expect(gate.admits('A')).toBe(true);
});

test('a served code counts again after a pause, even if it stays in view', () => {
  const gate = createScanGate();
  gate.holdBriefly('A');
  jest.advanceTimersByTime(PUT_AWAY_MS - 1);
  expect(gate.admits('A')).toBe(false);
  jest.advanceTimersByTime(1);
  expect(gate.admits('A')).toBe(true);
});

test.each([
  ['42', true],
  ['0012345678905', true],
  ['MJA4P3RS8P', true],
  ['student-1.29876543.c2lnbmVk', true],
  ['Zoë', false],
  ['Martin', false],
  ['CM1', false],
  ['Noa 4A', false],
  ['', false],
])('Enter after "%s" looks up a code: %s', (typed, isCode) => {
  expect(looksLikeCode(typed)).toBe(isCode);
});
