import { familyWithGrandma } from './testing/family';
import { expect, expectAccessible, test } from './testing/fixtures';
import { printedPage } from './testing/printing';
import { button, field } from './testing/screens';

const print = (phone) =>
  printedPage(phone, () => button(phone, 'Print or save as PDF').tap());

test('a month of care is two taps from Home, offline, and prints with its charts', async ({
  server,
  openPhone,
}) => {
  const { people } = await server.seedSampleFamily();
  const phone = await openPhone({ as: people.ana });
  await expect(button(phone, /^Carmen/)).toBeVisible();
  await phone.context().setOffline(true);
  await button(phone, /^Carmen/).tap();
  await button(phone, 'Care summary').tap();
  await expect(phone.getByText(/^Data as of 12 Jan 2027, 08:0/)).toBeVisible();
  await expectAccessible(phone);

  const paper = await print(phone);
  for (const text of [
    'Allergies',
    'Penicillin (rash)',
    'Amount changed from 20 mg to 10 mg',
    'not recorded',
    '152/91',
  ]) {
    await expect(phone.getByRole('main')).toContainText(text);
    await expect(paper.locator('body')).toContainText(text);
  }
  await expect(paper.locator('svg')).toHaveCount(4);
});

test('markup, quotes and emoji are shown and printed as typed', async ({
  server,
  openPhone,
}) => {
  const name = `<b>Té</b> "forte" & 'co' 💊 </td><img src=x>`;
  const allergies = `Nuts <all> &amp; "shellfish" 🦐`;
  const { ana, page, addMedicine } = await familyWithGrandma(server);
  await addMedicine({ name });
  const phone = await openPhone({
    as: ana,
    path: `${page}/summary`,
  });
  await button(phone, 'Edit allergies, conditions and contacts').tap();
  await field(phone, 'Allergies').fill(allergies);
  await button(phone, 'Add a contact').tap();
  await expectAccessible(phone);
  await button(phone, 'Save').tap();
  await expect(phone.getByText(`Allergies: ${allergies}`)).toBeVisible();
  await expect(phone.getByText(`${name} · 5 mg`)).toBeVisible();

  const paper = await print(phone);
  await expect(paper.getByRole('rowheader').first()).toHaveText(
    `${name} · 5 mg`,
  );
  await expect(paper.getByText(allergies, { exact: true })).toBeVisible();
  await expect(paper.locator('img, th b')).toHaveCount(0);
});
