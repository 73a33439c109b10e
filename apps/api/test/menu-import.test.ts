import { exportMenu, importMenu, menuItemRecords, previewMenuImport } from '@arena/shared';
import iconv from 'iconv-lite';
import { sql } from 'kysely';
import { beforeEach, describe, expect, test } from 'vitest';
import { openMenuFile, readMenuRows } from '../src/services/menu-import/read-menu-file';
import { refusalOf, useArena, type Person } from './support/harness';
import { makeNight, type Night } from './support/night';

const TILL = `Token,Item Name,Variation Name,Categories,Reporting Category,Price,Archived,Contains Alcohol
T1,Bitter,Jug,Bar,Bar,variable,N,Y
T2,Bitter,Pint,Bar,Bar,5.80,N,
T3,Bitter,Half,Bar,Bar,3.00,N,
T4,Tonic,Regular,Bar,Bar,2.20,N,N
T5,Pasty,Regular,"Food > Bakes (ABCDEFGHIJKLMNOPQRSTUVWX), New",,4.75,N,N
T6,Pasty,Regular,"Food > Bakes (ABCDEFGHIJKLMNOPQRSTUVWX), New",,4.75,N,N
T7,Mince pie,Regular,Bakes,Bakes,2.00,Y,N
`;

describe('reading a file', () => {
  const read = (file) => readMenuRows(openMenuFile(Buffer.from(file)));
  const CLEAN = 'Name,Size,Price\nCafé latte,Large,3.20\nPizza,,6.50\nFan’s pretzel,,12.00\n';
  const POUNDS = CLEAN.replace(/,(\d)/g, ',£$1');

  test.each(
    Object.entries({
      'a byte order mark and Windows line ends': `\uFEFF${CLEAN.replaceAll('\n', '\r\n')}`,
      'pound signs in Windows-1252': iconv.encode(POUNDS, 'win1252'),
      'tabs in UTF-16': iconv.encode(POUNDS.replaceAll(',', '\t'), 'utf16'),
      'semicolons and decimal commas': `sep=;\n${CLEAN.replaceAll(',', ';').replaceAll('.', ',')}`,
      'a title, empty rows and shouting headings': `Bar menu, January\n\n NAME ,SIZE,Price (£)\n,,\n${CLEAN.slice(16)}\n\n`,
      'dropped zeros and pence': CLEAN.replace('3.20', '320p').replace('6.50', '6.5').replace('12.00', '12'),
      'decomposed accents': CLEAN.normalize('NFD'),
    }),
  )('with %s, it reads as a clean one does', (_, file) => {
    const { rows, skipped } = read(file);
    expect(skipped).toEqual([]);
    expect(rows.map(({ name, option, pricePence }) => [name, option, pricePence])).toEqual([
      ['Café latte', 'Large', 320],
      ['Pizza', '', 650],
      ['Fan’s pretzel', '', 1200],
    ]);
  });

  test('a short Windows price list keeps its pound signs', () => {
    const file = iconv.encode(
      'Item Name;Price\r\nFan’s scarf;£8.85\r\nPizza;£5.16\r\nFan’s scarf;£4.86\r\nPretzel;£1.49\r\nProsecco;£7.29\r\nPie;£9.36\r\n',
      'win1252',
    );
    expect(read(file).rows.map(({ pricePence }) => pricePence)).toEqual([885, 516, 149, 729, 936]);
  });

  test.each([
    ['Soup,', 'has no fixed price'],
    ['Soup,1.250', 'could be read two ways'],
    ['Soup,-2.00', 'not an amount'],
    ['Soup,6 50', 'not an amount'],
    ['Soup,$4.00', 'not in pounds'],
    ['Soup,2000', 'more than the limit'],
    ['Soup,6,50', 'more cells than there are headings'],
    ['tea,2.50', 'same name and size as row 2'],
    [',2.00', 'has no name'],
    ['Total,2.00', 'is a total'],
    [`${'Soup'.repeat(40)},2.00`, 'at most 120 characters'],
  ])('the row %s is skipped with its reason', (line, reason) => {
    expect(read(`Name,Price\nTea,2.00\n${line}\n`)).toMatchObject({
      rows: [{ row: 2, pricePence: 200 }],
      skipped: [{ row: 3, reason: expect.stringContaining(reason) }],
    });
  });

  test('allergens that are only partly understood are not stated at all', () => {
    const { rows, warnings } = read(
      'Name,Price,Allergens\nBun,1,Wheat & dairy\nCake,2,"Milk, nuts"\nApple,1,None\nStew,3,',
    );
    expect(rows.map(({ allergens }) => allergens)).toEqual([['gluten', 'milk'], null, [], undefined]);
    expect(warnings).toEqual([{ row: 3, reason: expect.stringContaining('“nuts”') }]);
  });
});

describe('importing', () => {
  const t = useArena();
  let night: Night, editor: Person, params: { id: string };
  beforeEach(async () => {
    [night, editor] = [await makeNight(t), await t.person('editor')];
    params = {
      id: (await night.insert('outlets', { venueId: night.venue.id, name: 'Kiosk', laneCode: 'K' })).id,
    };
  });

  const bodyOf = (csv, more) => ({ file: Buffer.from(csv).toString('base64'), ...more });
  const preview = (csv, more = {}) => editor.call(previewMenuImport, { params, body: bodyOf(csv, more) });
  const commit = (csv, more) => editor.call(importMenu, { params, body: bodyOf(csv, more) });
  const run = async (csv, more = {}) => commit(csv, { ...more, tag: (await preview(csv, more)).plan!.tag });
  const menu = async () =>
    (await editor.call(menuItemRecords.list, { query: { outletId: params.id, perPage: 500 } })).data;

  test("a till's export comes in under the sections that the editor confirmed", async () => {
    const { plan } = await preview(TILL);
    expect(await menu()).toEqual([]);
    expect(plan).toMatchObject({
      sections: [
        { name: 'Bar', rows: 3, ageRestricted: null },
        { name: 'Bakes', category: 'food', vatPercent: 20 },
      ],
      skipped: [
        { row: 2, reason: '“Bitter (Jug)” has no fixed price.' },
        { row: 8, reason: '“Mince pie” is archived.' },
      ],
      warnings: [{ row: 7, reason: expect.stringContaining('same name and size as row 6') }],
    });

    const sections = [
      { name: 'Bar', category: 'drink', vatPercent: 20, ageRestricted: false },
      { name: 'Bakes', category: 'food', vatPercent: 0, ageRestricted: false },
    ];
    await run(TILL, { sections });
    expect(
      (await menu()).map((item) => [item.label, item.category, item.vatPercent, item.ageRestricted]),
    ).toEqual([
      ['Bitter (Pint)', 'drink', 20, true],
      ['Bitter (Half)', 'drink', 20, true],
      ['Tonic', 'drink', 20, false],
      ['Pasty', 'food', 0, false],
      ['Pasty', 'food', 0, false],
    ]);
  });

  test('importing again updates by id, logs the price, and keeps what editors added', async () => {
    await run(TILL);
    const tonic = (await menu())[2];
    const body = { ...tonic, allergens: [], description: 'Dry', vatPercent: 5, ageRestricted: true };
    await editor.call(menuItemRecords.update, { params: { id: tonic.id }, body });

    const plan = await run(
      TILL.replace('Tonic', 'Indian tonic')
        .replace('2.20', '2.40')
        .replace(/T3.*\n/, ''),
    );
    expect(plan.items.map(({ action }) => action)).toEqual(['same', 'change', 'same', 'same']);
    expect(plan.items[1].changes).toContainEqual({ what: 'Price', from: '£2.20', to: '£2.40' });
    expect(plan.leftAlone).toEqual(['Bitter (Half)']);
    expect(await menu()).toHaveLength(5);
    expect((await menu())[2]).toMatchObject({
      ...body,
      name: 'Indian tonic',
      label: 'Indian tonic',
      pricePence: 240,
      version: 3,
    });
    const log = await t.db.selectFrom('auditEntries').selectAll().where('subjectId', '=', tonic.id).execute();
    expect(log).toMatchObject([{ actorId: editor.id, summary: 'Indian tonic: £2.20 to £2.40' }]);
  });

  test('without ids it matches by name and size, and alcohol restricts sizes that the file lacks', async () => {
    await run('Name,Size,Price\nShandy,Half,2\nShandy,Pint,4');
    await run('Name,Size,Price,Alcohol\nShandy,pint,4.20,yes');
    expect((await menu()).map(({ pricePence, ageRestricted }) => [pricePence, ageRestricted])).toEqual([
      [200, true],
      [420, true],
    ]);
  });

  test('an unknown layout waits for its columns to be matched', async () => {
    const csv = 'Winter list\nThing;Buy at;Sell at\nCocoa;0,40;3,10';
    expect(await preview(csv)).toMatchObject({
      plan: null,
      headings: [{ heading: 'Thing', example: 'Cocoa' }, {}, {}],
    });
    expect((await refusalOf(commit(csv, { tag: '' }))).code).toBe('unreadable_file');
    await run(csv, { columns: { name: 0, price: 2 } });
    expect(await menu()).toMatchObject([{ name: 'Cocoa', pricePence: 310 }]);
  });

  test('the same import sent twice at once is made once', async () => {
    const { tag } = (await preview(TILL)).plan!;
    const outcomes = await Promise.allSettled(Array.from({ length: 6 }, () => commit(TILL, { tag })));
    expect(outcomes.map((outcome) => outcome.reason?.code).sort()).toEqual([
      ...Array(5).fill('preview_stale'),
      undefined,
    ]);
    expect(await menu()).toHaveLength(5);
  });

  test('a failure part of the way through leaves the menu as it was', async () => {
    await run('Name,Price\nTea,2');
    await t.db.schema
      .alterTable('menuItems')
      .addCheckConstraint('no_gruel', sql`name <> 'Gruel'`)
      .execute();
    t.arena.log.level = 'silent';
    await refusalOf(run('Name,Price\nTea,3\nBun,1\nGruel,1'));
    expect(await menu()).toMatchObject([{ name: 'Tea', pricePence: 200 }]);
  });

  test('an export imports back unchanged, copies to another outlet, and holds no formula', async () => {
    const empty = params;
    params = { id: night.bar.id };
    await night.item({
      name: '=HYPERLINK("x")',
      option: '+1',
      section: 'Hot > Cold',
      pricePence: 1,
      vatPercent: 12.5,
      tillId: '007',
    });
    await night.item({
      name: "'=Crêpe",
      description: 'One, "two";\nthree',
      diets: ['vegan'],
      allergens: ['tree_nuts', 'eggs'],
      calories: 0,
      available: false,
      everyEvent: false,
      pricePence: 99_999,
    });
    const before = await menu();
    const { csv, fileName } = await editor.call(exportMenu, { params });
    expect(fileName).toBe('main-bar-menu.csv');
    expect(csv).not.toMatch(/(^|,)"?[=+]/m);

    const { sections, skipped } = (await preview(csv)).plan!;
    expect(skipped).toEqual([]);
    await run(csv, { sections });
    expect(await menu()).toEqual(before);

    params = empty;
    await run(csv);
    expect((await editor.call(exportMenu, { params })).csv).toBe(csv);
  });

  test.each([
    ['', 'empty'],
    ['Name,Price\n', 'no rows'],
    ['PK\x03\x04\0\0\0', 'not a CSV'],
    ['Name,Price\n"Tea,2\nBun,1', 'Row 2 has a quotation mark'],
    [`Name,Price\n${'Tea,1\n'.repeat(2001)}`, '2001 rows'],
  ])('unreadable file %# is refused with the cause', async (csv, cause) => {
    expect(await refusalOf(preview(csv))).toMatchObject({
      status: 400,
      message: expect.stringContaining(cause),
    });
  });
});
