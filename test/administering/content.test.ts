import { limits } from '@tenon/domain';
import { afterAll, describe, expect, test } from 'vitest';
import { createCenter, createOrganization, simpleTemplate } from '../support/center';
import { ratingChange } from '../support/changes';
import { multipart } from '../support/http';
import { followChanges } from '../support/pulls';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(server.stop);

describe('refusals', async () => {
  const center = await createCenter(server);
  const { template, distribution } = await center.distribute();
  const other = await createCenter(server);
  const { admin, framework, cohort, enrollment } = center;
  const edits = [
    ['templates', template.id, { title: 'Renamed' }],
    ['frameworks', framework.id, { title: 'Renamed' }],
    ['cohorts', cohort.id, { name: 'Renamed' }],
    ['enrollments', enrollment.id, { company: 'Renamed' }],
    ['distributions', distribution.id, { dueDate: center.today }],
  ];

  test.each(edits)('%s are out of reach of other organizations and other roles', async (things, id, edit) => {
    const path = `/admin/${things}/${id}`;
    expect(JSON.stringify(await other.admin.get(`/admin/${things}?cohortId=${cohort.id}`))).not.toContain(id);
    for (const method of ['GET', 'DELETE']) expect((await other.admin.send(method, path)).status).toBe(404);
    expect((await other.admin.send('PATCH', path, edit)).status).toBe(404);
    expect((await center.referent.send('GET', `/admin/${things}`)).status).toBe(403);
    expect((await center.referent.send('PATCH', path, edit)).status).toBe(403);
  });

  test('another organization’s records cannot be read or named in a request', async () => {
    const attempts = [
      ['GET', `/admin/templates/${template.id}/versions`],
      ['GET', `/admin/frameworks/${framework.id}/export`],
      ['PATCH', `/admin/cohorts/${other.cohort.id}`, { frameworkId: framework.id }],
      ['PATCH', `/admin/enrollments/${other.enrollment.id}`, { tutorIds: [center.tutor.id] }],
      ['POST', '/admin/templates', { ...simpleTemplate, skillIds: [center.skills[0].id] }],
      ['POST', '/admin/enrollments/handover', { fromId: center.referent.id, toId: other.referent.id }],
      ['POST', '/admin/enrollments/handover', { fromId: other.referent.id, toId: center.referent.id }],
      [
        'POST',
        '/admin/distributions/series',
        { cohortId: other.cohort.id, templateId: template.id, dueDates: [center.today] },
      ],
    ];
    for (const attempt of attempts) expect((await other.admin.send(...attempt)).status, attempt[1]).toBe(404);
  });

  test.each(edits)(
    'an edit of %s from a stale copy is refused, and changes nothing',
    async (things, id, edit) => {
      const read = async () => (await admin.get(`/admin/${things}`)).items.find((item) => item.id === id);
      const { rev } = await read();
      const saved = await admin.patch(`/admin/${things}/${id}`, { baseRev: rev });
      const refused = await admin.send('PATCH', `/admin/${things}/${id}`, { ...edit, baseRev: rev });
      expect(refused).toMatchObject({ status: 409, body: { error: 'edit_conflict' } });
      expect(await read()).not.toMatchObject(edit);
      expect(await admin.patch(`/admin/${things}/${id}`, { ...edit, baseRev: saved.rev })).toMatchObject(
        edit,
      );
    },
  );

  test('a wrong field is named once and in one way, in JSON, in an upload or in a change', async () => {
    const messageOf = async (path, body) => (await admin.send('POST', `/admin/${path}`, body)).body.message;
    expect(await messageOf('cohorts')).toMatch(/^name: [^;]+; startDate: [^;]+; endDate: [^;]+$/);
    expect(await messageOf('distributions', { ...distribution, dueDate: 'soon' })).toMatch(
      /^dueDate: [^;]+$/,
    );
    expect(await messageOf('imports/roster/preview', multipart('Email', { role: 'chef' }))).toMatch(
      /^role: /,
    );
    expect(await center.tutor.push(ratingChange(enrollment, center.skills[0], 9))).toMatchObject([
      { message: expect.stringMatching(/^payload\.level: /) },
    ]);
  });

  const question = { id: 'a', type: 'text', label: 'A' };
  const tooMany = (limit, make) => Array.from({ length: limit + 1 }, (_, index) => make(String(index)));
  test.each([
    ['title', `templates/${template.id}`, { title: '  ' }],
    ['questions', `templates/${template.id}`, { questions: [question, question] }],
    [
      'questions',
      `templates/${template.id}`,
      { questions: tooMany(limits.questionsPerTemplate, (id) => ({ ...question, id })) },
    ],
    ['questions.0.options', `templates/${template.id}`, { questions: [{ ...question, type: 'single' }] }],
    [
      'blocks',
      `frameworks/${framework.id}`,
      { blocks: [{ title: 'A', skills: tooMany(limits.skillsPerFramework, (label) => ({ label })) }] },
    ],
    ['endDate', `cohorts/${cohort.id}`, { startDate: '2199-01-01' }],
    ['startDate', `cohorts/${cohort.id}`, { startDate: '2027-02-30' }],
    ['endedOn', `enrollments/${enrollment.id}`, { endedOn: '2199-01-01' }],
    ['timeZone', 'organization', { timeZone: 'Paris' }],
    ['supportUrl', 'organization', { supportUrl: 'javascript:alert(1)' }],
    ['contactEmail', 'organization', { contactEmail: 'front desk' }],
  ])('a wrong %s is named', async (field, path, edit) => {
    const { status, body } = await admin.send('PATCH', `/admin/${path}`, edit);
    expect([status, body.message]).toEqual([400, expect.stringContaining(`${field}:`)]);
  });
});

describe('templates', () => {
  test('an edit makes a version, which only later distributions use', async () => {
    const { admin, apprentice, cohort, skills, today, distribute } = await createCenter(server);
    const { template } = await distribute({ skillIds: [skills[1].id] });
    const path = `/admin/templates/${template.id}`;
    const pull = await followChanges(apprentice);

    const edited = await admin.patch(path, { title: 'Monthly point' });
    expect(edited).toMatchObject({
      version: 2,
      questions: template.questions,
      skills: [{ label: skills[1].label }],
    });
    expect(await admin.patch(path, edited)).toMatchObject({ version: 2 });
    expect((await pull()).activities).toBeUndefined();

    await admin.post('/admin/distributions', {
      cohortId: cohort.id,
      templateId: template.id,
      dueDate: today,
    });
    expect(await pull()).toMatchObject({
      activities: [{ templateVersion: 2 }],
      templates: [{ title: 'Monthly point' }],
    });
    expect(await admin.get(`${path}?version=1`)).toMatchObject({ title: template.title });
    expect((await admin.send('GET', `${path}?version=3`)).status).toBe(404);
    expect((await admin.get(`${path}/versions`)).items).toMatchObject([
      { version: 1, distributionCount: 1 },
      { version: 2, distributionCount: 1 },
    ]);
  });

  test('an archived one keeps its version and cannot be distributed until it is restored', async () => {
    const { admin, cohort, today } = await createCenter(server);
    const { id } = await admin.post('/admin/templates', simpleTemplate);
    const distribute = () =>
      admin.send('POST', '/admin/distributions', { cohortId: cohort.id, templateId: id, dueDate: today });

    expect(await admin.patch(`/admin/templates/${id}`, { archived: true })).toMatchObject({ version: 1 });
    expect((await admin.get('/admin/templates?archived=false')).total).toBe(0);
    expect((await distribute()).body.error).toBe('wrong_state');
    await admin.patch(`/admin/templates/${id}`, { archived: false });
    expect((await distribute()).status).toBe(200);
  });

  test('the list is sorted, searched and paged regardless of case and accents', async () => {
    const { admin } = await createOrganization(server);
    for (const title of ['Visite', 'évaluation finale', 'Bilan', 'Evaluation 100%'])
      await admin.post('/admin/templates', { ...simpleTemplate, title });
    const titles = async (query) =>
      (await admin.get(`/admin/templates?${query}`)).items.map(({ title }) => title);

    expect(await titles('order=desc&pageSize=2&page=2')).toEqual(['Evaluation 100%', 'Bilan']);
    expect(await titles('search=ÉVAL')).toEqual(['Evaluation 100%', 'évaluation finale']);
    expect(await titles('search=%25')).toEqual(['Evaluation 100%']);
  });
});

describe('frameworks', () => {
  test('a moved or renamed skill keeps its id, and one left out reaches phones as archived', async () => {
    const { admin, tutor, enrollment, framework, skills } = await createCenter(server);
    const [mix, shape, clean] = skills;
    await tutor.push(ratingChange(enrollment, shape, 3));
    const pull = await followChanges(tutor);

    const blocks = [
      { ...framework.blocks[1], skills: [{ ...mix, label: 'Mix a dough' }, clean, { label: 'Bake' }] },
    ];
    const edited = await admin.patch(`/admin/frameworks/${framework.id}`, { blocks });
    expect(edited).toMatchObject({
      title: framework.title,
      blocks: [{ skills: [{ id: mix.id }, { id: clean.id }, { label: 'Bake' }] }],
    });
    expect((await admin.get('/admin/frameworks')).items).toMatchObject([
      { blockCount: 1, skillCount: 3, cohortCount: 1 },
    ]);

    const synced = (await pull()).frameworks[0].blocks.flatMap((block) => block.skills);
    expect(synced).toContainEqual({ ...shape, archived: true });
    expect((await tutor.get('/sync')).ratings).toMatchObject([{ skillId: shape.id }]);
  });

  test('sent again without ids it keeps its skills, and another framework’s ids take nothing over', async () => {
    const { admin, framework, skills } = await createCenter(server);
    const path = `/admin/frameworks/${framework.id}`;
    const bare = framework.blocks.map(({ title, skills }) => ({
      title,
      skills: skills.map(({ label }) => ({ label })),
    }));
    await admin.patch(path, { blocks: [] });
    expect((await admin.patch(path, { blocks: bare })).blocks).toEqual(framework.blocks);

    const copy = await admin.post('/admin/frameworks', { ...framework, title: 'Copy' });
    expect(JSON.stringify(copy)).not.toContain(skills[0].id);
    expect((await admin.get(path)).blocks).toEqual(framework.blocks);
  });

  test('without ids, a skill is still known in a renamed block, and namesakes stay in theirs', async () => {
    const { admin } = await createOrganization(server);
    const blocksNamed = (...titles) => titles.map((title) => ({ title, skills: [{ label: 'Work safely' }] }));
    const idsOf = ({ blocks }) => blocks.map(({ skills }) => skills[0].id);
    const framework = await admin.post('/admin/frameworks', {
      title: 'Baker',
      blocks: blocksNamed('Bread', 'Cakes'),
    });

    const edited = await admin.patch(`/admin/frameworks/${framework.id}`, {
      blocks: blocksNamed('Pastry', 'Bread'),
    });
    expect(idsOf(edited)).toEqual(idsOf(framework).reverse());
  });

  test('only one that nothing uses can be deleted', async () => {
    const { admin, tutor, cohort, enrollment, framework, skills } = await createCenter(server);
    const remove = async ({ id }) => (await admin.send('DELETE', `/admin/frameworks/${id}`)).body.error;
    expect(await remove(framework)).toBe('in_use');
    await tutor.push(ratingChange(enrollment, skills[0], 3));
    await admin.patch(`/admin/cohorts/${cohort.id}`, { frameworkId: null });
    expect(await remove(framework)).toBe('in_use');

    const linked = await admin.post('/admin/frameworks', framework);
    await admin.post('/admin/templates', { ...simpleTemplate, skillIds: [linked.blocks[0].skills[0].id] });
    expect(await remove(linked)).toBe('in_use');
    expect(await remove(await admin.post('/admin/frameworks', framework))).toBeUndefined();
    expect((await admin.get('/admin/frameworks')).total).toBe(2);
  });

  test('the export has a row for each skill or empty block, and no formula', async () => {
    const { admin } = await createOrganization(server);
    const blocks = [
      { title: 'Pétrir', skills: [{ label: '=1+1' }, { label: 'Peser; mélanger' }] },
      { title: 'Cuire' },
    ];
    const { id } = await admin.post('/admin/frameworks', { title: 'CAP', blocks });
    const csv = await admin.get(`/admin/frameworks/${id}/export?language=fr`);
    expect(csv.toString().split('\r\n')).toEqual([
      '\uFEFFBloc;Compétence',
      'Pétrir;"\'=1+1"',
      'Pétrir;"Peser; mélanger"',
      'Cuire;',
      '',
    ]);
  });
});

describe('the organization', () => {
  test('its settings reach phones, and a stale copy cannot overwrite them', async () => {
    const { admin, apprentice } = await createCenter(server);
    const pull = await followChanges(apprentice);
    const { rev, name } = await admin.get('/admin/organization');
    const edit = {
      timeZone: 'Indian/Reunion',
      supportUrl: 'https://help.example.org/',
      contactPhone: '02 62 00 00 00',
    };
    await admin.patch('/admin/organization', { ...edit, baseRev: rev });
    expect((await admin.send('PATCH', '/admin/organization', { name: 'Late', baseRev: rev })).status).toBe(
      409,
    );
    expect((await pull()).organization).toMatchObject({ ...edit, name });
  });

  test('its first steps are its own', async () => {
    const { admin, cohort } = await createCenter(server);
    const none = {
      contact: false,
      framework: false,
      template: false,
      cohortId: null,
      enrollment: false,
      calendar: false,
      distribution: false,
    };
    expect(await (await createOrganization(server)).admin.get('/admin/organization/setup')).toEqual(none);
    expect(await admin.get('/admin/organization/setup')).toEqual({
      ...none,
      framework: true,
      cohortId: cohort.id,
      enrollment: true,
    });
  });
});
