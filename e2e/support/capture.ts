import path from 'node:path';
import axe from 'axe-core';
import type { Locator, Page } from 'playwright-core';
import { expect } from 'vitest';
import { atRest, PHONE } from './browser';

const FOLDER = path.resolve(import.meta.dirname, '../../.screenshots');
const SIZES = {
  320: { width: 320, height: 640 },
  390: PHONE,
  desk: { width: 1280, height: 800 },
};
const RULES = [
  'wcag2a',
  'wcag2aa',
  'wcag21a',
  'wcag21aa',
  'wcag22aa',
  'best-practice',
];
/** As in the app's styles: large-text settings enlarge nothing past this. */
const LARGEST_TEXT = 40;

async function violations(page: Page) {
  // The debugger's evaluation is not bound by the content security policy.
  if (!(await page.evaluate('Boolean(window.axe)')))
    await page.evaluate(axe.source);
  const results: axe.AxeResults = await page.evaluate(
    runOnly =>
      (window as any).axe.run({ runOnly, resultTypes: ['violations'] }),
    RULES,
  );
  return results.violations.flatMap(({ id, nodes }) =>
    nodes.map(
      node => `${id}: ${node.html.slice(0, 300)}\n${node.failureSummary}`,
    ),
  );
}

/** Text and controls that reach past the window, outside any sideways scroller. */
function overflowing(page: Page) {
  return page.evaluate(() =>
    [...document.querySelectorAll('[dir=auto], [role=button], input, select')]
      .filter(element => {
        for (
          let above = element.parentElement;
          above;
          above = above.parentElement
        )
          if (getComputedStyle(above).overflowX === 'auto') return false;
        const { left, right, width } = element.getBoundingClientRect();
        return width > 0 && (left < -1 || right > window.innerWidth + 1);
      })
      .map(element => element.textContent || element.outerHTML),
  );
}

/** Doubles text as a phone's setting does, which leaves icons, tabs and pictures alone. */
function enlargeText(page: Page) {
  return page.evaluateHandle(largest => {
    const texts = [
      ...document.querySelectorAll<HTMLElement>(
        '[dir=auto], input, textarea, select',
      ),
    ]
      .filter(element => !element.closest('[role=tablist], [aria-hidden=true]'))
      .map(element => ({
        style: element.style,
        before: element.style.fontSize,
        size: parseFloat(getComputedStyle(element).fontSize),
      }));
    texts.forEach(({ style, size }) =>
      style.setProperty('font-size', `${Math.min(size * 2, largest)}px`),
    );
    return texts;
  }, LARGEST_TEXT);
}

/**
 * Checks what the page shows now with axe, and for sideways overflow when narrow
 * and with large text. With SCREENSHOTS=1 it saves pictures too, in
 * which `subject` stays in view.
 */
export async function capture(page: Page, name: string, subject?: Locator) {
  const original = page.viewportSize() ?? PHONE;
  const saving = process.env.SCREENSHOTS === '1';
  const check = async (variant: string) => {
    await atRest(page);
    if (saving) {
      await subject?.evaluate(shown =>
        shown.scrollIntoView({ block: 'center' }),
      );
      await page.screenshot({
        path: path.join(FOLDER, `${name}-${variant}.png`),
      });
    }
    expect
      .soft(await overflowing(page), `${name} overflows at ${variant}`)
      .toEqual([]);
  };

  await atRest(page);
  expect.soft(await violations(page), `axe on ${name}`).toEqual([]);
  for (const [variant, size] of Object.entries(
    saving ? SIZES : { 320: SIZES[320] },
  )) {
    await page.setViewportSize(size);
    await check(variant);
  }
  await page.setViewportSize(PHONE);
  await atRest(page);
  const enlarged = await enlargeText(page);
  await check('large-text');
  await enlarged.evaluate(texts =>
    texts.forEach(({ style, before }) =>
      style.setProperty('font-size', before),
    ),
  );
  await page.setViewportSize(original);
}
