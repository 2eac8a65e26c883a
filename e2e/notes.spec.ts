import { familyWithBen } from './testing/family';
import { expect, expectAccessible, screenshot, test } from './testing/fixtures';
import { answer, button, field, tab } from './testing/screens';

test('a note is four taps from Home, and everyone reads it as typed', async ({
  server,
  openPhone,
}) => {
  const text = `<b>"Mum's"</b> <img src=x> &amp; {{name}} 👵🏽\nsecond line`;
  const { ana, ben, path } = await familyWithBen(server);
  const phone = await openPhone({ as: ana });
  const otherPhone = await openPhone({ as: ben, path: `/app${path}/notes` });

  await button(phone, /^Grandma/).tap();
  await tab(phone, 'Notes').tap();
  await button(phone, 'Add a note').tap();
  await expect(field(phone, 'Note')).toBeFocused();
  await phone.keyboard.insertText(text);
  await button(phone, 'Save').tap();

  await expect(field(phone, 'Note')).toBeHidden();
  for (const page of [phone, otherPhone]) {
    expect(await page.getByText('second line').innerText()).toBe(text);
    await expectAccessible(page);
  }
  await expect(otherPhone.getByText('About Grandma')).toBeVisible();
  await screenshot(phone, 'relative-notes');
});

test('going back asks before a typed note is thrown away', async ({
  server,
  openPhone,
}) => {
  const { ana, path } = await familyWithBen(server);
  const phone = await openPhone({ as: ana, path: `/app${path}/notes` });
  await button(phone, 'Add a note').tap();
  await field(phone, 'Note').fill('Half a thought');
  await expectAccessible(phone);
  await button(phone, 'Back').tap();
  await answer(phone, 'Keep editing');
  await expect(field(phone, 'Note')).toHaveValue('Half a thought');
});

test('older notes load on scroll, a windowful is drawn, and they can be edited', async ({
  server,
  openPhone,
}) => {
  const { ana, path, put } = await familyWithBen(server);
  for (let number = 1; number <= 130; number++) {
    if (number === 121) server.clock.set('2027-02-20T07:00:00Z');
    server.clock.advance(60_000);
    await put('notes', { text: `Note ${number}.` });
  }
  const phone = await openPhone({ as: ana, path: `/app${path}/notes` });
  const notes = phone.getByText(/^Note \d+\.$/);
  await expect(notes.first()).toHaveText('Note 130.');

  await expect(async () => {
    await phone.mouse.move(150, 400);
    await phone.mouse.wheel(0, 2000);
    await expect(phone.getByText('Note 1.')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [100] });
  await expect.poll(() => notes.count()).toBeLessThan(100);

  await button(phone, /^Edit the note/)
    .last()
    .tap();
  await field(phone, 'Note').fill('The very first.');
  await answer(phone, 'Save');
  await expect(phone.getByText(/Tue 12 Jan, 08:0\d · edited/)).toBeVisible();
  await expect
    .poll(async () => (await ana.call('GET', `${path}/notes`)).at(-1).text)
    .toBe('The very first.');
  await expect(phone.getByText('The very first.')).toBeVisible();

  await button(phone, /^Delete the note/)
    .last()
    .tap();
  await answer(phone, 'Delete');
  await expect.poll(() => ana.call('GET', `${path}/notes`)).toHaveLength(129);
  await expect(phone.getByText('The very first.')).toBeHidden();
});
