import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createCenter, createOrganization } from '../support/center';
import { startTestServer } from '../support/server';
import { csv, preview, problemsOf, workbook } from './files';

let server, admin;
beforeAll(async () => {
  server = await startTestServer();
  ({ admin } = await createOrganization(server));
});
afterAll(() => server.stop());

const read = (file) => preview(admin, 'framework', file);
const skillsOf = ({ rows }) => rows.map(({ block, skill }) => `${block}: ${skill}`);
const liveSkills = ({ blocks }) => blocks.flatMap(({ skills }) => skills).filter(({ archived }) => !archived);

describe.concurrent('a framework gives the same skills', () => {
  test.each(
    Object.entries({
      'with its blocks interleaved': csv('Block,Skill', 'Bread,"Weigh, mix"', 'Shop,Serve', 'BREAD,Shape'),
      'with blocks named once, under a title': csv(
        'CAP, 2026',
        'Bloc;Compétence',
        'Bread;Weigh, mix',
        ';Shape',
        'Shop;Serve',
      ),
      'with heading rows': csv(
        'Domaine;Code;Intitulé',
        'Bread;;',
        ';C1;Weigh, mix',
        ';C2;Shape',
        'Shop;;',
        ';C3;Serve',
      ),
      'with headings in the code column': csv(
        'Ref;Skill',
        'Bread;',
        '1.1;Weigh, mix',
        '1.2;Shape',
        'Shop;',
        '2.1;Serve',
      ),
      'with codes under “Compétence”': csv(
        'Bloc;Compétence;Libellé',
        'Bread;C1.1;Weigh, mix',
        'Bread;C1.2;Shape',
        'Shop;C2.1;Serve',
      ),
      'as a numbered outline': csv(
        'N°;Intitulé',
        '1;Bread',
        '1.1;Weigh, mix',
        '1.2;Shape',
        '2;Shop',
        '2.1;Serve',
      ),
      'with a wordy header': csv(
        'Bloc;Niveau;Compétences à acquérir',
        'Bread;Base;Weigh, mix',
        ';Expert;Shape',
        'Shop;Base;Serve',
      ),
      'with sub-skills': csv('Compétence;Sous-compétence', 'Bread;Weigh, mix', ';Shape', 'Shop;Serve'),
      'with a column for each skill': csv('Unit;Skill 1;Skill 2', 'Bread;Weigh, mix;Shape', 'Shop;Serve;'),
      'with bulleted lists': csv(
        'Bloc de compétences;Liste des compétences',
        'Bread;"- Weigh,\nmix\n- Shape"',
        'Shop;Serve',
      ),
      'as Moodle’s tree': csv(
        'Parent ID number,ID number,Short name,Description,Exported ID (optional),Is framework',
        ',F,Baker,,1,1',
        ',B,Bread,<p>Dough</p>,2,',
        'B,B1,"Weigh, mix",,3,',
        'B,B2,Shape,,4,',
        'S,S1,Serve,,5,',
        ',S,Shop,,6,',
      ),
      'with merged cells, on a later sheet': workbook({
        Details: [
          ['Occupation Title', 'Type'],
          ['Baker', 'Hybrid'],
        ],
        Work: [
          ['Work Process Sort Order', 'Work Process Title', 'Skill Title'],
          [1, { value: 'Bread', rowSpan: 2 }, 'Weigh, mix'],
          [2, null, 'Shape'],
          [3, 'Shop', 'Serve'],
        ],
      }),
    }),
  )('%s', async (_name, file) => {
    const result = await read(await file);
    expect(skillsOf(result)).toEqual(['Bread: Weigh, mix', 'Bread: Shape', 'Shop: Serve']);
    expect(result.problems).toEqual([]);
  });
});

describe.concurrent('reading', () => {
  test.each(['Bloc_Competences_Code;Bloc_Competences_Libelle', 'numero_bloc;intitule'])(
    'blocks alone come in the order of their codes, and are said to have no skills (%s)',
    async (header) => {
      const result = await read(csv(header, 'RNCP1BC10;Vendre', 'RNCP1BC02;Pétrir'));
      expect(skillsOf(result)).toEqual(['Pétrir: ', 'Vendre: ']);
      expect(problemsOf(result)).toEqual(['no_skills']);
    },
  );

  test('one column keeps its commas, and its numbered headings become blocks', async () => {
    const result = await read(
      csv('Compétences', 'Bloc 1 - Pain', 'Peser, pétrir', 'Bloc 2 - Vente', 'Servir'),
    );
    expect(skillsOf(result)).toEqual(['Bloc 1 - Pain: Peser, pétrir', 'Bloc 2 - Vente: Servir']);
  });

  test('names each wrong line, and cuts no label', async () => {
    const longest = 'x'.repeat(1000);
    const result = await read(
      csv(
        'Block,Skill',
        ',Stray',
        `Bread,${longest}`,
        `,${longest}x`,
        ',Shape',
        ',shape.',
        'Bread,',
        'Shop,',
      ),
    );
    expect(skillsOf(result)).toEqual([`Bread: ${longest}`, 'Bread: Shape', 'Shop: ']);
    expect(problemsOf(result)).toEqual([
      '2 missing_block',
      '4 too_long',
      '6 repeated',
      '7 missing_skill',
      '8 empty_block',
    ]);
  });

  test('a tree that loops or lacks a parent is reported', async () => {
    const result = await read(csv('ID,Parent,Name', 'a,b,One', 'b,a,Two', 'c,z,Three'));
    expect(problemsOf(result)).toEqual(['2 unknown_parent', '3 unknown_parent', '4 unknown_parent']);
  });

  test('more than 2,000 skills are refused whole', async () => {
    const result = await read(
      csv('Block,Skill', ...Array.from({ length: 2001 }, (_, n) => `Bread,Bake loaf ${n}`)),
    );
    expect([result.rows, problemsOf(result)]).toEqual([[], ['too_many_skills']]);
  });
});

test('into an existing framework, matching skills keep their ids and the others stay unless asked', async () => {
  const center = await createCenter(server);
  const frameworkId = center.framework.id;
  const [weigh, shape, clean, label] = center.skills.map(({ id }) => id);
  const file = csv(
    'Block,Skill',
    'Bread making,Bake',
    'Bread making,Shape and score baguettes',
    'Shop,LABEL ALLERGENS',
  );
  const { rows, absent, rev } = await preview(center.admin, 'framework', file, { frameworkId });
  expect(rows.map(({ status }) => status)).toEqual(['new', 'unchanged', 'changed']);
  expect(absent.map(({ skill }) => skill)).toEqual(['Weigh and mix a dough', 'Clean a workstation']);

  const save = (person, extra) =>
    person.send('POST', '/admin/imports/framework', { rows, frameworkId, ...extra });
  const idsAfter = async (extra) => liveSkills((await save(center.admin, extra)).body).map(({ id }) => id);
  expect((await save(admin)).status).toBe(404);
  const added = await idsAfter({ baseRev: rev });
  expect(added).toEqual([weigh, shape, expect.any(String), clean, label]);
  expect((await save(center.admin, { baseRev: rev })).body.error).toBe('edit_conflict');
  expect(await idsAfter()).toEqual(added);
  expect(await idsAfter({ archiveAbsent: true })).toEqual([added[2], shape, label]);
});

test.each(['en', 'fr'])('an export reads back unchanged (%s)', async (language) => {
  const skills = ['=SUM(A1) in a sheet', '-18 °C; "cold" chain, always', '@home'].map((label) => ({ label }));
  const blocks = [{ title: 'Bloc 1', skills }, { title: 'To come' }];
  const { id } = await admin.post('/admin/frameworks', { title: `Baker ${language}`, blocks });
  const file = await admin.get(`/admin/frameworks/${id}/export?language=${language}`);
  const { rows, absent } = await preview(admin, 'framework', file, { frameworkId: id });
  expect([rows.map(({ status }) => status), absent]).toEqual([Array(4).fill('unchanged'), []]);
});
