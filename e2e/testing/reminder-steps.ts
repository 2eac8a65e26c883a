import type { Page } from '@playwright/test';
import { expect, type JourneyServer } from './fixtures';

/** Ana's circle, with Grandma, who is cared for and whose phone is paired. */
export async function pairedFamily(server: JourneyServer) {
  const ana = await server.signUp('Ana');
  const circle = await ana.call('POST', '/circles', { name: 'Home' });
  const path = `/circles/${circle.id}`;
  const put = (kind: string, body: object, id: string = crypto.randomUUID()) =>
    ana.call('PUT', `${path}/${kind}/${id}`, body);
  const { id: memberId } = await put('members', {
    ...{ displayName: 'Grandma', phone: '+34 600 000 111' },
    ...{ isCaredFor: true, livesAlone: true },
  });
  const pairing = `${path}/members/${memberId}/pairing-code`;
  const grandma = await server.pair((await ana.call('POST', pairing)).code);
  const reminderPath = `/app${path}/relatives/${memberId}/reminder`;
  return { ana, grandma, circle, path, memberId, put, reminderPath };
}

/**
 * Stands in for the browser's notifications, which a headless one never shows,
 * and returns a function that lists those shown so far.
 */
export async function setNotifications(
  phone: Page,
  permission: 'granted' | 'denied',
) {
  const shown: { title: string; body: string }[] = [];
  await phone.exposeFunction('onNotification', (each) => shown.push(each));
  await phone.addInitScript((permission) => {
    function Notification(title, { body }) {
      window['onNotification']({ title, body });
      return { close() {} };
    }
    Object.assign(window, {
      Notification: Object.assign(Notification, { permission }),
    });
  }, permission);
  await phone.reload();
  return () => shown;
}

/** From the Send reminder screen. */
export async function sendReminder(sender: Page, text: string) {
  await sender.getByRole('textbox', { name: 'Message' }).fill(text);
  await sender.getByRole('button', { name: 'Send now' }).click();
  await expect(sender.getByText(/^Reminder for /)).toBeVisible();
}

type Phones = { sender: Page; relative: Page };

/** With the sender on the Send reminder screen. */
export async function expectPushWhenAllowed({ sender, relative }: Phones) {
  const shown = await setNotifications(relative, 'granted');
  await sendReminder(sender, 'Drink water');
  await expect.poll(shown).toMatchObject([{ body: 'Drink water' }]);
  await expect(sender.getByRole('alert')).toContainText('On their phone');
}

/** With the sender on the Send reminder screen. */
export async function expectInboxWhenDenied({ sender, relative }: Phones) {
  const shown = await setNotifications(relative, 'denied');
  await sendReminder(sender, 'Drink water');
  await expect(sender.getByRole('alert')).toContainText('In their inbox');
  await relative.goto('/app/inbox');
  const inbox = relative.getByRole('main').filter({ hasText: 'Latest' });
  await expect(inbox.getByText('Drink water').first()).toBeVisible();
  await expect(inbox.getByText('Notifications are off')).toBeVisible();
  expect(shown()).toEqual([]);
}
