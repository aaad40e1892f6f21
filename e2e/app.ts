import { test as base, expect } from '@playwright/test';
import { catalogue } from '../src/data/catalogue';
import { sampleSession, sessionRecord } from '../tests/sampleSession';

export { expect };

/** Every test runs with no other origin reachable, and fails on a request to one or on a console error. */
export const test = base.extend({
  page: async ({ page, baseURL }, provide) => {
    base.skip(catalogue.isStandIn, 'needs the exam lists');
    const faults = [];
    page.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    page.on('pageerror', (error) => faults.push(error.message));
    await page.route(
      (url) => url.origin !== baseURL,
      (route) => {
        faults.push(route.request().url());
        return route.abort();
      },
    );
    await page.addInitScript(() => {
      const { play } = HTMLMediaElement.prototype;
      window.clipsHeard = [];
      HTMLMediaElement.prototype.play = function () {
        this.addEventListener('ended', () => window.clipsHeard.push(this.src), { once: true });
        return play.call(this);
      };
    });
    await provide(page);
    expect(faults).toEqual([]);
  },
});

export const button = (page, name) => page.getByRole('button', { name }).first();
export const storedSession = (page) => page.evaluate(() => JSON.parse(localStorage['ctp/session']).session);
/** Outlasts the guard against a double press. */
export const pause = (page) => page.waitForTimeout(330);

/** Resumes a stored session of chosen items from Home. */
export async function resume(page, mode, itemIds, setup = {}) {
  await page.addInitScript(
    (record) => {
      if (!localStorage['ctp/session']) localStorage['ctp/session'] = record;
    },
    sessionRecord(sampleSession(mode, itemIds, setup)),
  );
  await page.goto('/');
  await button(page, /^Continue/).click();
}

export async function enter(page, text) {
  await page.getByRole('textbox').fill(text);
  await page.keyboard.press('Enter');
}

export async function expectHeard(page, audioFile) {
  const path = audioFile.replace(/\.mp3$/, '.');
  await expect.poll(() => page.evaluate(() => window.clipsHeard.join())).toContain(path);
}
