import { test as base, expect } from '@playwright/test';
import { servePhoneBuild } from '../../../dev/builds';
import { createCenter } from '../center';
import { startTestServer } from '../server';
import { signInOnConsole } from './console';
import { signInOnPhone } from './phone';

export { expect };

function perWorker(start) {
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  const fixture = async ({}, use) => {
    const running = await start();
    await use(running);
    await running.stop();
  };
  return [fixture, { scope: 'worker' }];
}

export const test = base.extend({
  sharedServer: perWorker(startTestServer),
  phoneSite: perWorker(servePhoneBuild),

  async server({ sharedServer }, use) {
    await use(sharedServer);
    sharedServer.clock.now = undefined;
  },

  center: async ({ server }, use) => use(await createCenter(server)),

  /** A page in a browser profile of its own. An uncaught error in it fails the test. */
  async newDevice({ browser }, use) {
    const contexts = [];
    const errors = [];
    await use(async (options) => {
      const context = await browser.newContext({
        locale: 'en-GB',
        timezoneId: 'Europe/Paris',
        reducedMotion: 'reduce',
        ...options,
      });
      contexts.push(context);
      return (await context.newPage()).on('pageerror', (error) => errors.push(error.stack));
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(errors).toEqual([]);
  },

  /** A fresh install of the phone app, signed in if a person is given. */
  openPhone: ({ newDevice, phoneSite, server }, use) =>
    use(async (person, options) => {
      const page = await newDevice({ viewport: { width: 390, height: 844 }, ...options });
      await page.goto(`${phoneSite.url}/?api=${server.url}`);
      if (person) await signInOnPhone(page, person);
      return page;
    }),

  openConsole: ({ newDevice, server }, use) =>
    use(async (admin, options) => {
      const page = await newDevice({
        viewport: { width: 1440, height: 900 },
        baseURL: `${server.url}/console/`,
        ...options,
      });
      await page.goto('./');
      if (admin) await signInOnConsole(page, admin);
      return page;
    }),
});
