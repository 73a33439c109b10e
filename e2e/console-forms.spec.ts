import { outletRecords, venueRecords } from '@arena/shared';
import { expect, expectAccessible, test } from './support';

test('a console form shows refusals in place, guards unsaved work, and never overwrites a colleague', async ({
  demo,
  openConsole,
}) => {
  const { editor } = demo;
  const venue = await editor.call(venueRecords.create, {
    body: { name: 'Quayside Rink', lat: 55, lng: -1.6 },
  });
  const create = { body: { venueId: venue.id, name: 'Dock Bar', laneCode: 'D' } };
  const dockBar = await editor.call(outletRecords.create, create);
  const page = await openConsole({ path: '#/outlets/create' });
  const press = (name: string, within = page) => within.getByRole('button', { name, exact: true }).click();
  const [name, lane] = ['Name', 'Lane'].map((label) =>
    page.getByRole('textbox', { name: label, exact: true }),
  );

  await press('Save');
  await expect(name).toHaveAccessibleDescription('This is required.');
  await name.fill('Pier Kiosk');
  await lane.fill('d');
  await page.getByRole('combobox', { name: 'Venue' }).fill('Quays');
  await page.getByRole('option', { name: 'Quayside Rink' }).click();
  await press('Save');
  await expect(lane).toHaveAccessibleDescription('Another outlet at this venue has that lane.');
  await expectAccessible(page);

  const questions: string[] = [];
  page.on('dialog', (question) => (questions.push(question.message()), question.dismiss()));
  await page.getByRole('link', { name: 'Cancel' }).click();
  await expect.poll(() => questions).toEqual([expect.stringContaining("weren't saved")]);
  await lane.fill('P');
  await press('Save');
  await expect(page.getByRole('heading', { name: 'Pier Kiosk' })).toBeVisible();

  await page.goto(`/staff/#/outlets/${dockBar.id}`);
  await expect(name).toHaveValue('Dock Bar');
  await name.fill('Mine');
  const params = { id: dockBar.id };
  await editor.call(outletRecords.update, { params, body: { ...dockBar, name: 'Theirs' } });
  await press('Save');
  await expect(page.getByText('Someone else saved this outlet')).toBeVisible();
  await expect(name).toHaveValue('Mine');
  await press('Load their version');
  await expect(name).toHaveValue('Theirs');

  await press('Delete');
  await press('Delete', page.getByRole('dialog'));
  await expect(page.getByRole('row', { name: /Pier Kiosk/ })).toBeVisible();
  await expect(page.getByRole('row', { name: /Theirs/ })).toHaveCount(0);
  expect(questions).toHaveLength(1);

  await editor.call(venueRecords.remove, { params: { id: venue.id } });
});
