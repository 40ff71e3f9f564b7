import { limits, questionTypes, takesOptions } from '@tenon/domain';
import { downloaded } from '../../support/browser/controls';
import { expect, test } from '../../support/browser/fixtures';
import { simpleTemplate } from '../../support/center';
import { deskOf } from './desk';

test('a template is built with every type of question, and reordered by keyboard', async ({
  center,
  openConsole,
}) => {
  const page = await openConsole(center.admin);
  const { t, field, fill, press, choose, act, says } = deskOf(page);
  await page.getByRole('link', { name: 'Templates', exact: true }).click();
  await press('templates.new');
  await fill('templates.editor.title', 'Open day');
  await choose('templates.editor.kind', 'Satisfaction');
  await expect(says('templates.readers.notTutors')).toBeVisible();

  for (const type of questionTypes) {
    await fill('templates.question.label', `About ${type}`);
    await choose('templates.question.type', t(`templates.question.types.${type}`));
    if (takesOptions(type))
      await field('templates.question.option', { position: 1 }).pressSequentially('Yes\nNo\n');
    if (type !== 'photo') await press('templates.question.add');
  }
  await page.getByRole('checkbox', { name: 'Required' }).check();
  await page.getByRole('radiogroup', { name: 'Who answers' }).getByText('Referent').click();

  await page.getByRole('button', { name: 'Reorder: Question 2' }).press('Space');
  await expect(says('common.sortable.over', { position: 2, total: 6 })).toBeAttached();
  await expect(async () => {
    await page.keyboard.press('ArrowUp');
    await expect(says('common.sortable.over', { position: 1, total: 6 })).toBeAttached({ timeout: 500 });
  }).toPass();
  await page.keyboard.press('Space');

  await press('templates.skills.link');
  await page.getByRole('checkbox', { name: 'Hygiene and safety' }).check();
  await press('templates.skills.done');
  await press('common.save');
  await expect(page.getByRole('heading', { name: 'Open day' })).toBeVisible();

  expect(await center.admin.get(`/admin/templates/${page.url().split('/').at(-1)}`)).toMatchObject({
    place: 'center',
    skillIds: [center.skills[2].id, center.skills[3].id],
    questions: [
      { type: 'single', label: 'About single', options: ['Yes', 'No'] },
      { type: 'text', options: [] },
      { type: 'multi', options: ['Yes', 'No'] },
      { type: 'scale' },
      { type: 'date' },
      { type: 'photo', required: true, respondent: 'supervisor' },
    ],
  });

  await act('Open day', 'templates.duplicate');
  await expect(field('templates.editor.title')).toHaveValue('Open day (copy)');
  await press('common.save');
  await act('Open day (copy)', 'templates.archive.action');
  await press('templates.archive.action');
  await expect(says('templates.archive.notice')).toBeVisible();
  expect((await center.admin.get('/admin/templates')).items).toMatchObject([
    { archived: false },
    { archived: true, questionCount: 6 },
  ]);
});

test('edits outlive a wrong turn, a lost connection and another admin’s save', async ({
  center,
  openConsole,
}) => {
  const { admin } = center;
  const { id } = await admin.post('/admin/templates', simpleTemplate);
  const renameElsewhere = async (title) => {
    await admin.patch(`/admin/templates/${id}`, { title });
    await expect(page.getByRole('heading', { name: title })).toBeVisible();
  };
  const page = await openConsole(admin);
  const { field, press, says } = deskOf(page);
  const title = field('templates.editor.title');
  await expect(says('setup.title')).toBeVisible();
  await page.goto(`templates/${id}`);
  await expect(title).toHaveValue(simpleTemplate.title);

  await renameElsewhere('Followed live');
  await expect(title).toHaveValue('Followed live');

  await title.fill('Mine');
  await page.getByRole('link', { name: 'Cohorts' }).click();
  await press('common.unsaved.stay');
  await page.getByRole('button', { name: admin.displayName }).click();
  await says('shell.signOut').click();
  await press('common.unsaved.stay');
  await page.route('**/admin/**', (route) => route.abort());
  await press('common.save');
  await expect(says('errors.no_network')).toBeVisible();
  await page.unrouteAll();

  await renameElsewhere('Theirs');
  await expect(title).toHaveValue('Mine');
  await press('common.save');
  await press('common.conflict.mine');
  await expect(says('templates.editor.savedVersion', { version: 4 })).toBeVisible();

  await title.fill('Mine again');
  await renameElsewhere('Theirs again');
  await press('common.save');
  await press('common.conflict.theirs');
  await expect(title).toHaveValue('Theirs again');
  await page.getByRole('link', { name: 'Cohorts' }).click();
  await expect(page).toHaveURL(/cohorts$/);
});

test('a framework at the limit is searched, corrected, rearranged, exported and duplicated', async ({
  center,
  openConsole,
}) => {
  const skills = Array.from({ length: limits.skillsPerFramework }, (_, index) => ({
    label: `Gesture ${index + 1}`,
  }));
  const framework = await center.admin.post('/admin/frameworks', {
    title: 'Every gesture',
    blocks: [{ title: 'Long', skills }, { title: 'Short' }],
  });
  const page = await openConsole(center.admin);
  const { field, press, choose, act, says } = deskOf(page);
  const skill = (position) => field('frameworks.editor.skill', { position });
  await page.getByRole('link', { name: 'Frameworks' }).click();
  await page.getByRole('link', { name: 'Every gesture' }).click();

  await field('frameworks.editor.find').fill('1500 gest');
  await page.getByRole('option', { name: 'Gesture 1500' }).click();
  await expect(skill(1500)).toBeFocused();
  expect(await page.getByRole('textbox').count()).toBeLessThan(40);

  await skill(1500).clear();
  await page.getByRole('button', { name: /^Short/ }).click();
  await press('common.save');
  await expect(skill(1500)).toBeFocused();
  await expect(says('validation.required')).toBeVisible();

  await page.keyboard.type('Knead');
  await press('common.remove', { name: 'Skill 1499' });
  await press('common.move', { name: 'Skill 1499' });
  await choose('frameworks.editor.move.block', 'Short');
  await press('frameworks.editor.move.action');
  await press('common.save');
  await press('frameworks.editor.removal.action');

  expect((await downloaded(page, () => act('Every gesture', 'frameworks.export'))).name).toBe(
    'Every gesture.csv',
  );
  const [long, short] = (await center.admin.get(`/admin/frameworks/${framework.id}`)).blocks;
  expect(long.skills).toHaveLength(limits.skillsPerFramework - 2);
  expect(short.skills).toMatchObject([{ id: framework.blocks[0].skills[1499].id, label: 'Knead' }]);

  await act('Every gesture', 'templates.duplicate');
  await expect(field('frameworks.editor.title')).toHaveValue('Every gesture (copy)');
  await press('common.save');
  await expect(page.getByRole('heading', { name: 'Every gesture (copy)' })).toBeVisible();
  const skillCount = limits.skillsPerFramework - 1;
  expect((await center.admin.get('/admin/frameworks?search=gesture')).items).toMatchObject([
    { skillCount },
    { skillCount },
  ]);
});
