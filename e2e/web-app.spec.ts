import { expect, test } from './testing/fixtures';

test('the app starts from any of its addresses, within its security policy', async ({
  openPhone,
}) => {
  for (const path of ['/', '/app/join/ABC123']) {
    const phone = await openPhone({ path });
    await expect(phone.locator('#root')).toContainText(/\w/);
  }
});
