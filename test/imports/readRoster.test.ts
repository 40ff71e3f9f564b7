import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { createOrganization } from '../support/center';
import { multipart } from '../support/http';
import { startTestServer } from '../support/server';
import { csv, preview, problemsOf, workbook } from './files';

let server, admin;
beforeAll(async () => {
  server = await startTestServer();
  ({ admin } = await createOrganization(server));
  await admin.post('/admin/cohorts', { name: 'Pâtisserie', startDate: '2026-09-01', endDate: '2199-06-30' });
});
afterAll(() => server.stop());

const read = (file, choices) => preview(admin, 'roster', file, choices);
const peopleOf = ({ rows }) => rows.map(({ displayName, email, role }) => `${displayName} ${email} ${role}`);

async function editSheet(file, edit) {
  const parts = unzipSync(await file);
  const path = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...parts, [path]: strToU8(edit(strFromU8(parts[path]))) });
}

describe.concurrent('a list gives the same people', () => {
  const header = 'Prénom,Nom,E-mail,Promotion,Tuteur,E-mail du tuteur';
  const line = 'Hélène,Noël,helene@example.org,Pâtisserie,François Lefèvre,francois@example.org';
  const clean = csv(header, line);
  const cells = [header, line].map((text) => text.split(','));

  test.each(
    Object.entries({
      'when clean': clean,
      'with a BOM, semicolons and Windows line ends': `\uFEFF${clean.replaceAll(',', ';').replaceAll('\n', '\r\n')}`,
      'in Windows-1252, after a sep= line': iconv.encode(`sep=;\n${clean.replaceAll(',', ';')}`, 'cp1252'),
      'from an old Mac': iconv.encode(clean.replaceAll('\n', '\r'), 'macintosh'),
      'as Unicode text': iconv.encode(clean.replaceAll(',', '\t').normalize('NFD'), 'utf16'),
      'under a title, with empty rows': csv('Apprentis, rentrée 2026', '', header, ' ', line, ',,,', header),
      'with stray spaces, quotes and capitals': csv(
        header.toUpperCase().replaceAll(',', ' , '),
        ' Hélène , "Noël", HELENE@Example.org , PATISSERIE,François\u00a0 Lefèvre,mailto:francois@example.org,',
      ),
      'with the same column name twice': csv(
        'Exported by:,,office@example.org',
        header.replace(' du tuteur', ''),
        line,
      ),
      'with a two-row header': csv(
        'Responsable légal;;Apprenti;;;Maître d’apprentissage;',
        'Nom;Courriel;Nom;Courriel;Groupe;Nom;Courriel',
        'Paul Noël;paul@example.org;Hélène Noël;helene@example.org;Pâtisserie;François Lefèvre;francois@example.org',
      ),
      'with a management system’s column names': csv(
        'ADRESSE_APPRENANT;APPRENANT;NOM_APPRENANT;PRENOM_APPRENANT;EMAIL_RESPONSABLE;EMAIL_APPRENANT;NOM_GROUPE;NOM_MAITRE_APPRENTISSAGE;PRENOM_MAITRE_APPRENTISSAGE;EMAIL_MAITRE_APPRENTISSAGE;TEL_TUTEUR;email_referent_handicap',
        '1 rue Haute;NOËL H.;Noël;Hélène;paul@example.org;helene@example.org;Pâtisserie;Lefèvre;François;francois@example.org;0600;h@example.org',
      ),
      'with names and addresses in one cell': csv(
        'Apprentice,Class,Mentor,Referent',
        'Hélène Noël <helene@example.org>,Pâtisserie,François Lefèvre (francois@example.org),n/a',
      ),
      'on a workbook’s second sheet': workbook({
        Notes: [['Name', 'Draft']],
        List: [['2026'], [], ...cells],
      }),
    }),
  )('%s', async (name, file) => {
    const result = await read(await file);
    expect(peopleOf(result)).toEqual([
      'Hélène Noël helene@example.org apprentice',
      'François Lefèvre francois@example.org tutor',
    ]);
    expect(result.rows[0]).toMatchObject({ cohort: 'Pâtisserie', tutors: ['francois@example.org'] });
    expect(problemsOf(result)).toEqual(/1252|Mac/.test(name) ? ['guessed_encoding'] : []);
  });
});

describe.concurrent('reading', () => {
  test.each([
    [
      'Google',
      'First Name,Middle Name,Last Name,E-mail 1 - Label,E-mail 1 - Value',
      'Ada,B,King,Work,ada@example.org',
    ],
    [
      'Outlook',
      'First Name,Last Name,Job Title,E-mail Address,E-mail Type,E-mail Display Name',
      'Ada,King,Administrator,ada@example.org,SMTP,Ada King (ada@example.org)',
    ],
    ['Moodle', 'username,password,firstname,lastname,email', 'ada,Secret-1234,Ada,King,ada@example.org'],
  ])('an export from %s', async (_tool, ...lines) => {
    const result = await read(csv(...lines), { role: 'tutor' });
    expect(peopleOf(result)).toEqual(['Ada King ada@example.org tutor']);
    expect(result.problems).toEqual([]);
    expect(JSON.stringify(result)).not.toContain('Secret');
  });

  test('several tutors, in one cell, in numbered columns or by name alone', async () => {
    const result = await read(
      csv(
        'Name,Email,Cohort,Tutor,Tutor email,Tutor 2 email,Tutor 2 name',
        'Ada,ada@example.org,Pâtisserie,Bo Li / Cy Roy,bo@example.org; cy@example.org,di@example.org,Di Fox',
        'Eve,eve@example.org,Pâtisserie,ROY Cy,,gus.hall@example.org,',
      ),
    );
    expect(result.rows.map(({ displayName }) => displayName).join()).toBe(
      'Ada,Bo Li,Cy Roy,Di Fox,Eve,Gus Hall',
    );
    expect(result.rows[4].tutors).toEqual(['cy@example.org', 'gus.hall@example.org']);
    expect(problemsOf(result)).toEqual(['3 guessed_name']);
  });

  test('names each wrong line, and keeps the others', async () => {
    const result = await read(
      csv(
        'Name,Email,Role',
        'Ada,ada@example.org,Apprenti(e)',
        '',
        'Bo,bo li@example.org,tutor',
        'Cy,,tutor',
        ',di@example.org,tutor',
        'Eve,eve@example.org,chef',
        'Fay,ADA@example.org,apprentice',
        'Ada,ada@example.org,tutor',
        'ADA,ada@example.org,apprentice',
        'Hall, Gus,gus@example.org,tutor',
        `${'x'.repeat(201)},long@example.org,tutor`,
        'Ivy,ivy@example.org / ivy@example.com,tutor',
        '#REF!,jo@example.org,tutor',
        'Kim,kim@example.org,Formatrice',
        '"Lou,lou@example.org,tutor',
        'Max,max@example.org,tutor',
      ),
    );
    expect(peopleOf(result)).toEqual(['Ada ada@example.org apprentice', 'Kim kim@example.org referent']);
    expect(problemsOf(result).join(', ')).toBe(
      '4 invalid_email, 5 missing_email, 6 missing_name, 7 unknown_role, 8 two_names, 9 two_roles, 10 repeated, ' +
        '11 extra_cells, 12 too_long, 13 several_emails, 14 formula_error, 16 broken_quotes',
    );
    expect(result.problems[0].message).toBe('“bo li@example.org” is not a valid e-mail address.');
    expect(result.problems.at(-1).values).toEqual({ lines: 2 });
  });

  test('asks which column to take when two could be the address, and follows the answer', async () => {
    const file = csv('Name,Home,School', 'Ada,ada@example.com,ada@example.org');
    const unsure = await read(file);
    expect(unsure.rows).toEqual([]);
    expect(problemsOf(unsure)).toContain('no_email_column');
    const mapped = await read(file, { mapping: JSON.stringify(['name', null, 'email']) });
    expect(peopleOf(mapped)).toEqual(['Ada ada@example.org apprentice']);
  });

  test.each([
    ['macintosh', 'Zoé Noël'],
    ['cp850', 'Zoé Noël'],
    ['windows-1250', 'Łucja Wójcik'],
  ])('a short file in %s has its guessed letters shown, and follows the choice', async (encoding, name) => {
    const file = iconv.encode(csv('Name,Email', `${name},z@example.org`), encoding);
    const value = expect.stringMatching(name.replace(/\P{ASCII}/gu, '.').split(' ')[0]);
    expect((await read(file)).problems[0]).toMatchObject({ code: 'guessed_encoding', values: { value } });
    expect(await read(file, { encoding })).toMatchObject({ rows: [{ displayName: name }], problems: [] });
  });

  test('a file with no header keeps its first line', async () => {
    const result = await read(csv('Ada King,ada@example.org,apprentice', 'Bo Li,bo@example.org,tutor'));
    expect(peopleOf(result)).toEqual(['Ada King ada@example.org apprentice', 'Bo Li bo@example.org tutor']);
    expect(problemsOf(result)).toContain('1 no_header');
  });

  test('a workbook’s merged cells, formulas and other lists', async () => {
    const file = workbook({
      Apprentices: [
        ['Name', 'Email', 'Cohort'],
        ['Ada', 'ada@example.org', { value: 'Pâtisserie', rowSpan: 2 }],
        [{ type: 'Formula', value: 'PROPER("bo")' }, 'bo@example.org', null],
        ['Cy', { type: 'Formula', value: 'A1' }, null],
      ],
      Tuteurs: [
        ['Nom', 'Mail'],
        ['Di', 'di@example.org'],
      ],
    });
    const computed = await editSheet(file, (xml) =>
      xml.replace(/<c r="A3".*?<\/c>/, '<c r="A3" t="str"><f>PROPER("bo")</f><v>Bo</v></c>'),
    );
    const result = await read(computed);
    expect(result.rows.map(({ displayName, cohort }) => `${displayName} ${cohort}`)).toEqual([
      'Ada Pâtisserie',
      'Bo Pâtisserie',
    ]);
    expect(problemsOf(result)).toEqual(['other_sheet', '4 formula_error']);
    expect(peopleOf(await read(computed, { sheet: 'Tuteurs' }))).toEqual(['Di di@example.org tutor']);
  });

  test('someone sorted above the header is reported', async () => {
    const result = await read(csv('Ada,ada@example.org', 'Name,Email', 'Zoe,zoe@example.org'));
    expect(problemsOf(result)).toEqual(['1 above_header']);
  });

  test('an empty file says so', async () => {
    expect(problemsOf(await read(''))).toEqual(['no_rows']);
  });
});

describe.concurrent('refusing', () => {
  const small = workbook({ List: [['Email'], ['ada@example.org']] });
  const farCell = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>';

  test.each([
    ['more than 10 MB', Buffer.alloc(10 * 2 ** 20 + 1, 'a'), 413, '10 MB'],
    ['more than 20,000 rows', `Email\n${'ada@example.org\n'.repeat(20_001)}`, 413, '20,000 rows'],
    ['a million quoted rows', '"a", "b"\r\n'.repeat(1_000_000), 413, '20,000 rows'],
    ['a line of ten million cells', `${','.repeat(10_000_000)}a`, 413, '1,000 columns'],
    [
      'a workbook that unpacks to more',
      editSheet(small, (xml) => xml + ' '.repeat(11 * 2 ** 20)),
      413,
      'unpacked',
    ],
    [
      'a workbook with a cell in its far corner',
      editSheet(small, (xml) => xml.replace('</sheetData>', farCell)),
      413,
      'XFD1048576',
    ],
    [
      'an .xls workbook',
      Buffer.concat([Buffer.from('d0cf11e0a1b11ae1', 'hex'), Buffer.alloc(504)]),
      400,
      '.xlsx',
    ],
    ['an .ods workbook', zipSync({ 'content.xml': strToU8('<office:document-content/>') }), 400, '.ods'],
    ['a PDF', '%PDF-1.7\n1 0 obj', 400, 'PDF'],
    ['a workbook that is cut short', small.then((file) => file.subarray(0, 900)), 400, 'readable'],
  ])('%s', async (_name, file, status, words) => {
    const reply = await admin.send('POST', '/admin/imports/roster/preview', multipart(await file));
    expect(reply).toMatchObject({ status, body: { message: expect.stringContaining(words) } });
  });
});
