import { fillRhythm, mondayToFriday } from '@tenon/domain';
import { signInOnConsole } from '../../support/browser/console';
import { test as base } from '../../support/browser/fixtures';
import { signInOnPhone } from '../../support/browser/phone';
import { createCenter } from '../../support/center';

const training = { start: '2026-09-01', end: '2027-08-31' };
const rhythm = {
  pattern: 'weeks',
  centerWeeks: 1,
  companyWeeks: 2,
  centerDays: mondayToFriday,
  companyDays: mondayToFriday,
  firstCenterDay: '2026-09-14',
  until: '2027-06-18',
  closures: [{ start: '2026-12-21', end: '2027-01-01' }],
  holidayRegion: 'FR',
};

/** A cohort from September to August, seen on Thursday 7 January 2027 by the server and by every device. */
export const test = base.extend({
  async bakery({ server, openPhone, openConsole }, use) {
    server.clock.now = new Date('2027-01-07T10:00:00+01:00');
    const center = await createCenter(server);
    const { admin, cohort } = center;
    await admin.patch(`/admin/cohorts/${cohort.id}`, {
      name: 'Bakery 2026',
      startDate: training.start,
      endDate: training.end,
    });

    async function fill({ cohortId = cohort.id, language = 'en', ...choices } = {}) {
      const holidays = await admin.get(
        `/admin/holidays?${new URLSearchParams({ region: 'FR', language, ...training })}`,
      );
      const chosen = { ...rhythm, ...choices };
      const after = fillRhythm(chosen, { training, language, holidays });
      await admin.patch(`/admin/cohorts/${cohortId}/calendar`, { after, rhythm: chosen });
    }

    async function phoneOf(person, options) {
      const page = await openPhone(null, options);
      await page.clock.install({ time: server.clock.now });
      await page.reload();
      await signInOnPhone(page, person);
      return page;
    }

    async function planner(options) {
      const page = await openConsole(null, options);
      await page.clock.install({ time: server.clock.now });
      await page.goto(`cohorts/${cohort.id}/calendar`);
      await signInOnConsole(page, admin);
      await page.getByRole('grid').waitFor();
      return page;
    }

    const addHighlight = (title, kind, start, end = start) =>
      admin.post('/admin/highlights', { cohortId: cohort.id, title, kind, start, end });
    await use({ ...center, fill, addHighlight, phoneOf, planner });
  },
});

export const cell = (page, day) => page.locator(`[role=gridcell][data-day="${day}"]`);

export async function drag(page, from, to) {
  await from.hover();
  await page.mouse.down();
  const { x, y, width, height } = await to.boundingBox();
  await page.mouse.move(x + width / 2, y + height / 2, { steps: 6 });
  await page.mouse.up();
}
