import { chromium, type Page } from 'playwright-core';
import { expect, onTestFinished } from 'vitest';
import { findChromium } from '../../bench/rig/chromium';
import type { Server } from './server';

export const PHONE = { width: 390, height: 844 };

const LOCAL_HOSTS = ['localhost', '127.0.0.1'];
/** Longer than a list's pauses between batches of rows. */
const STILL_FRAMES = 10;

export interface PageOptions {
  path?: string;
  locale?: string;
  timezoneId?: string;
  /** A y4m or mjpeg file for the camera to show. Without one, the camera is refused. */
  cameraFile?: string;
  webgl?: boolean;
  /** Runs before the app is first loaded. */
  prepare?: (page: Page) => Promise<unknown>;
}

/**
 * Opens the app at phone size, for the running test. That test fails if the
 * page throws, breaks its content security policy or calls another host.
 */
export async function openPage(
  server: Server,
  {
    path: address = '/',
    locale = 'en-GB',
    timezoneId = 'Europe/Paris',
    cameraFile,
    webgl = true,
    prepare,
  }: PageOptions = {},
) {
  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: [
      webgl ? '--enable-unsafe-swiftshader' : '--disable-3d-apis',
      '--use-fake-device-for-media-stream',
      ...(cameraFile
        ? [`--use-file-for-fake-video-capture=${cameraFile}`]
        : ['--deny-permission-prompts']),
    ],
  });
  const faults: string[] = [];
  onTestFinished(async () => {
    await browser.close();
    expect(faults).toEqual([]);
  });

  const context = await browser.newContext({
    baseURL: server.url,
    viewport: PHONE,
    locale,
    timezoneId,
    permissions: cameraFile ? ['camera'] : [],
  });
  context.setDefaultTimeout(25_000);
  context.on('weberror', error =>
    faults.push(`Page error: ${error.error().stack}`),
  );
  context.on('console', message => {
    if (message.text().includes('Content Security Policy'))
      faults.push(message.text());
  });
  await context.route(
    url =>
      url.protocol.startsWith('http') && !LOCAL_HOSTS.includes(url.hostname),
    route => {
      faults.push(`Request left localhost: ${route.request().url()}`);
      return route.abort();
    },
  );

  const page = await context.newPage();
  await prepare?.(page);
  await page.goto(address);
  return page;
}

/**
 * Waits until the page has stopped changing. It counts frames and not time, so
 * on a busy machine it waits longer.
 */
export function atRest(page: Page) {
  return page.evaluate(async stillFrames => {
    await document.fonts.ready;
    let still = 0;
    const restart = () => {
      still = 0;
    };
    const changes = new MutationObserver(restart);
    changes.observe(document.body, {
      subtree: true,
      childList: true,
      attributes: true,
    });
    document.addEventListener('scroll', restart, true);
    for (; still < stillFrames; still += 1)
      await new Promise(resolve => {
        requestAnimationFrame(resolve);
      });
    changes.disconnect();
    document.removeEventListener('scroll', restart, true);
  }, STILL_FRAMES);
}

// Screens under the top one stay in the page, hidden, so these skip what cannot be seen.
export const text = (page: Page, words: string | RegExp) =>
  page.getByText(words).filter({ visible: true }).first();
export const see = (page: Page, words: string | RegExp) =>
  text(page, words).waitFor();
export const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });
export const input = (page: Page, label: string) =>
  page.getByLabel(label, { exact: true }).filter({ visible: true });
export const tab = (page: Page, name: string) =>
  page.getByRole('tab', { name });
