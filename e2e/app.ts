import { test as base, expect } from '@playwright/test';
import { catalogue } from '../src/data/catalogue';
import { sampleSession, sessionRecord } from '../tests/sampleSession';

export { expect };

function recordClipsHeard() {
  const { play } = HTMLMediaElement.prototype;
  window.clipsHeard = [];
  HTMLMediaElement.prototype.play = function () {
    this.addEventListener('ended', () => window.clipsHeard.push(this.src), { once: true });
    return play.call(this);
  };
}

/**
 * Every test runs with no other origin reachable, and fails on a request to one or on a console error.
 * A test that brings errors about adds their patterns to `provoked`.
 */
export const test = base.extend({
  provoked: async ({ browserName: _ }, provide) => provide([]),
  context: async ({ context, baseURL, provoked }, provide) => {
    const [errors, strays] = [[], []];
    context.on('console', (message) => message.type() === 'error' && errors.push(message.text()));
    context.on('weberror', (error) => errors.push(error.error().message));
    context.on('page', (page) => page.on('websocket', (socket) => strays.push(socket.url())));
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => {
        strays.push(route.request().url());
        return route.abort();
      },
    );
    await context.addInitScript(recordClipsHeard);
    await provide(context);
    expect(strays).toEqual([]);
    expect(errors.filter((text) => !provoked.some((pattern) => pattern.test(text)))).toEqual([]);
  },
});

/** For a file whose tests name words or courses. */
export const needsExamLists = () => test.skip(catalogue.isStandIn, 'needs the exam lists');

export const button = (page, name) => page.getByRole('button', { name }).first();
export const tab = (page, name) => page.getByRole('tab', { name });
export const radio = (page, name) => page.getByRole('radio', { name, exact: true });
export const storedSession = (page) => page.evaluate(() => JSON.parse(localStorage['ctp/session']).session);
/** Outlasts the guard against a double press. */
export const pause = (page) => page.waitForTimeout(330);

/** Has storage hold this text when the app first opens. */
export function store(page, key, text) {
  return page.addInitScript(([key, text]) => void (localStorage[key] ??= text), [key, text]);
}

/** Resumes a stored session of chosen items from Home. */
export async function resume(page, mode, itemIds, setup = {}) {
  await store(page, 'ctp/session', sessionRecord(sampleSession(mode, itemIds, setup)));
  await page.goto('/');
  await button(page, /^Continue/).click();
  await button(page, 'Leave the session').waitFor();
}

export async function enter(page, text) {
  await page.getByRole('textbox').fill(text);
  await page.keyboard.press('Enter');
}

/** Strokes are [fromX, fromY, toX, toY], as shares of the writing area. */
export async function draw(page, strokes) {
  const { x, y, width } = await page.getByRole('img', { name: 'Writing area' }).boundingBox();
  for (const [fromX, fromY, toX, toY] of strokes) {
    await page.mouse.move(x + fromX * width, y + fromY * width);
    await page.mouse.down();
    await page.mouse.move(x + toX * width, y + toY * width, { steps: 8 });
    await page.mouse.up();
  }
}

export async function expectHeard(page, audioFile) {
  const path = audioFile.replace(/\.mp3$/, '.');
  await expect.poll(() => page.evaluate(() => window.clipsHeard.join())).toContain(path);
}
