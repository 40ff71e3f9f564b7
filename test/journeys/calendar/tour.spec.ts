import { defaultTitles } from '@tenon/domain';
import { calendar as plannerCatalogue } from '../../../apps/console/src/i18n/catalogues/calendar';
import { calendar as phoneCatalogue } from '../../../apps/mobile/src/i18n/catalogues/calendar';
import { common } from '../../../apps/mobile/src/i18n/catalogues/common';
import { shell } from '../../../apps/mobile/src/i18n/catalogues/shell';
import { allDay, icsFile, lesson } from '../../calendar/icsFiles';
import { button, dropFile, tab } from '../../support/browser/controls';
import { expect } from '../../support/browser/fixtures';
import { checkScreen, locales, tourLanguages } from '../../support/browser/screens';
import { activityChange } from '../../support/changes';
import { cell, drag, test } from './bakery';

const row = (page, name) => page.getByRole('button', { name }).first();

async function planYear({ fill, addHighlight, distribute, apprentice }, language) {
  await fill({ language });
  await addHighlight('Mock exam', 'exam', '2027-01-22');
  await addHighlight('Final practical and written exams, regional board', 'exam', '2027-06-14', '2027-06-16');
  for (const dueDate of ['2026-09-25', '2026-11-20', '2027-01-08']) {
    const { activity } = await distribute({ title: 'Food safety' }, dueDate);
    await apprentice.push(activityChange(activity, 'submit', { answers: { hardest: 'The cold chain' } }));
  }
  await distribute({ title: 'Follow-up point 2' }, '2027-01-05');
  await distribute({ title: 'Workshop review' }, '2027-01-15');
  await distribute({ title: 'Mid-year satisfaction with the training and the company' }, '2027-01-21');
  await distribute({ title: 'Follow-up point 3' }, '2027-04-16');
}

async function addPastryCohort({ admin, fill, enroll, addPerson }) {
  const cohort = await admin.post('/admin/cohorts', {
    name: 'Pastry, three years',
    startDate: '2026-09-07',
    endDate: '2029-06-29',
  });
  await fill({ cohortId: cohort.id, pattern: 'weekdays', centerDays: [2, 3], companyDays: [4, 5, 6] });
  await enroll(await addPerson('apprentice', 'Anne-Charlotte de Villeneuve-Ouedraogo'), {
    cohortId: cohort.id,
  });
  return cohort;
}

for (const language of tourLanguages) {
  const options = { locale: locales[language] };

  test(`tour: calendar (${language})`, async ({ bakery }) => {
    const words = phoneCatalogue[language];
    const phone = await bakery.phoneOf(bakery.apprentice, options);
    const close = () => button(phone, common[language].close).click();
    await tab(phone, shell[language].tabs.Calendar).click();
    await expect(phone.getByText(words.empty.title)).toBeVisible();
    await checkScreen(phone, 'calendar-empty');

    await planYear(bakery, language);
    await expect(row(phone, 'Mid-year satisfaction')).toBeVisible();
    await checkScreen(phone, 'calendar-month');
    await tab(phone, words.views.list).click();
    await checkScreen(phone, 'calendar-list');
    await row(phone, defaultTitles[language].company).click();
    await checkScreen(phone, 'calendar-highlight');
    await close();
    await button(phone, words.showPast).click();
    await expect(button(phone, words.showAhead)).toBeVisible();
    await tab(phone, words.views.year).click();
    await checkScreen(phone, 'calendar-year');
    await row(phone, words.feed.title).click();
    await button(phone, words.feed.create).click();
    await expect(phone.getByText(words.feed.ready)).toBeVisible();
    await checkScreen(phone, 'calendar-feed');
    await button(phone, words.feed.revoke).click();
    await expect(phone.getByText(words.feed.revoked)).toBeVisible();

    await addPastryCohort(bakery);
    const tutor = await bakery.phoneOf(bakery.tutor, options);
    await row(tutor, words.week.title).click();
    await checkScreen(tutor, 'calendar-week');
    await row(tutor, 'Anne-Charlotte').click();
    await button(tutor, words.next.month).click();
    await checkScreen(tutor, 'calendar-split-weeks');
    await tab(tutor, words.views.year).click();
    await checkScreen(tutor, 'calendar-three-years');
    await button(tutor, words.next.year).click();
    await expect(tutor.getByText('2027 – 2028')).toBeVisible();
  });

  test(`tour: planner (${language})`, async ({ bakery }) => {
    const words = plannerCatalogue[language];
    const pastry = await addPastryCohort(bakery);
    const desk = await bakery.planner(options);
    const close = () => button(desk.getByRole('dialog'), common[language].close).click();
    await checkScreen(desk, 'planner-empty');
    await button(desk, words.rhythm.closures).click();
    for (const day of [21, 25])
      await desk.getByRole('button', { name: new RegExp(`^${day} sept`, 'i') }).click();
    await expect(desk.getByText(words.rhythm.previewing)).toBeVisible();
    await expect(desk.getByRole('dialog')).toBeHidden();
    await button(desk, words.rhythm.workingDays).click();
    await checkScreen(desk, 'planner-preview');

    await planYear(bakery, language);
    await desk.reload();
    await expect(desk.getByRole('textbox', { name: words.rhythm.holidays })).toHaveValue('France');
    await checkScreen(desk, 'planner-year');
    await drag(desk, cell(desk, '2027-01-13'), cell(desk, '2027-01-19'));
    await checkScreen(desk, 'planner-selection');
    await desk.getByRole('menuitem', { name: words.menu.other }).click();
    await checkScreen(desk, 'planner-highlight');
    await close();
    await drag(desk, cell(desk, '2027-01-21').locator('[data-due]'), cell(desk, '2027-02-11'));
    await checkScreen(desk, 'planner-due-date');
    await close();

    await button(desk, words.import.open).click();
    await checkScreen(desk, 'planner-import');
    const lessons = ['20270111', '20270118', '20270215'].map((day) =>
      lesson('Technologie professionnelle - M. Girard - Fournil 2', day),
    );
    await dropFile(
      desk,
      'timetable.ics',
      icsFile(
        ...lessons,
        allDay('Examen blanc', '20270315', '20270317'),
        allDay('Jury', '20270620', '20270610'),
      ),
    );
    await expect(desk.getByText(words.import.known)).toBeVisible();
    await checkScreen(desk, 'planner-import-preview');
    await button(desk, words.add_other.replace('{{count}}', 3)).click();
    await button(desk, words.import.open).click();
    const changed = ['20270112', '20270215'].map((day) => lesson('Technologie professionnelle', day));
    await dropFile(desk, 'timetable.ics', icsFile(...changed, allDay('Examen oral', '20270322', '20270323')));
    await desk
      .getByRole('checkbox', { name: /M\. Girard/ })
      .first()
      .check();
    await expect(desk.getByText(words.import.stays).first()).toBeVisible();
    await checkScreen(desk, 'planner-import-again');
    await close();
    await button(desk, words.copy.open).click();
    await desk.getByRole('textbox', { name: words.copy.from }).click();
    await desk.getByRole('option', { name: pastry.name }).click();
    await expect(desk.getByRole('dialog').getByRole('alert')).toBeVisible();
    await checkScreen(desk, 'planner-copy');

    await bakery.admin.patch(`/admin/cohorts/${pastry.id}`, { closed: true });
    await desk.goto(`cohorts/${pastry.id}/calendar`);
    await expect(desk.getByRole('grid')).toHaveAttribute('aria-readonly', 'true');
    await checkScreen(desk, 'planner-closed');
  });
}
