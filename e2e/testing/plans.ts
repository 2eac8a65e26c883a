import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { expect, type JourneyServer } from './fixtures';

/** Ana (the admin) and Ben, who care for Grandma in Madrid. */
export async function planningFamily(server: JourneyServer) {
  const [ana, ben] = [await server.signUp('Ana'), await server.signUp('Ben')];
  const circle = await ana.call('POST', '/circles', { name: 'Home' });
  await ben.call('POST', '/circles/join', { code: circle.inviteCode });
  const path = `/circles/${circle.id}`;
  const put = (
    kind: string,
    body: object,
    { id = randomUUID(), by = ana } = {},
  ) => by.call('PUT', `${path}/${kind}/${id}`, body);
  const grandma = await put('members', {
    displayName: 'Grandma',
    isCaredFor: true,
  });
  const members = await ana.call('GET', `${path}/members`);
  const [anaId, benId] = [ana, ben].map(
    ({ user }) => members.find(({ userId }) => userId === user.id).id,
  );
  return { ana, ben, anaId, benId, circle, grandma, path, put };
}

/** Acceptance check 7. Both phones must be showing the task, unticked. */
export async function expectOfflineTickToArrive({
  phone,
  otherPhone,
  title,
}: {
  phone: Page;
  otherPhone: Page;
  title: string;
}) {
  const [mine, theirs] = [phone, otherPhone].map((page) =>
    page.getByRole('checkbox', { name: title }),
  );
  await expect(mine).not.toBeChecked();
  await phone.context().setOffline(true);
  await mine.tap();
  await expect(mine).toBeChecked();
  await expect(mine).toContainText('Not sent yet');
  await expect(theirs).not.toBeChecked();

  await phone.context().setOffline(false);
  await expect(theirs).toBeChecked();
  await expect(mine).toBeChecked();
  await expect(mine).not.toContainText('Not sent yet');
}
