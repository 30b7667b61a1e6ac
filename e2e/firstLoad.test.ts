import { expect, test } from 'vitest';
import { demoServer, openAs, tab } from './support';

const BUDGET_BYTES = 900_000;

const server = demoServer();

test.each(['parent', 'student', 'admin'])(
  'the first load for the %s, with fonts, is under 900 KB',
  async role => {
    const page = await openAs(server, `${role}@demo.test`);
    await tab(page, 'Account').waitFor();
    await page.waitForLoadState('networkidle');
    const files = await page.evaluate(() =>
      performance
        .getEntries()
        .flatMap(entry =>
          entry instanceof PerformanceResourceTiming
            ? [{ name: entry.name, bytes: entry.encodedBodySize }]
            : [],
        ),
    );
    expect(
      files.filter(file => file.name.endsWith('.ttf')).length,
    ).toBeGreaterThan(3);
    expect(
      files.reduce((sum, file) => sum + file.bytes, 0),
      JSON.stringify(files),
    ).toBeLessThan(BUDGET_BYTES);
  },
);
