import {
  anasCircle,
  familyWithBen,
  familyWithGrandma,
  pairedFamily,
} from './testing/family';
import { expect, expectAccessible, screenshot, test } from './testing/fixtures';
import { expectFeverFlaggedAndFiftyRefused } from './testing/reading-steps';
import {
  expectInboxWhenDenied,
  expectPushWhenAllowed,
} from './testing/reminder-steps';
import { button, field, fillSignUp, shown } from './testing/screens';
import {
  addPolicyNumber,
  openDesk,
  confirmAtDesk,
  confirmed,
  expectOwnPrice,
  expectReadOnlyVisit,
  expectToldOfConfirmation,
  openService,
  sendRequest,
  verifyPolicy,
} from './testing/service-steps';

test.use({ environment: { OPERATOR_PHONE: '900 100 200' } });

test('1. a newcomer signs up, creates a circle, and is asked to add a relative', async ({
  openPhone,
}) => {
  const phone = await openPhone();
  await button(phone, 'Create account').click();
  await fillSignUp(phone, { name: 'Ana', email: 'ana@example.com' });
  await field(phone, 'Circle name').fill('Home');
  await button(phone, 'Create circle').click();
  await expect(shown(phone, 'Add a relative to care for')).toBeVisible();
  await expectAccessible(phone);
});

test('2. the admin adds Grandma, whose card appears with zeros', async ({
  server,
  openPhone,
}) => {
  const { ana } = await anasCircle(server);
  const phone = await openPhone({ as: ana });
  await button(phone, 'Add a relative').click();
  await field(phone, 'Name').fill('Grandma');
  await button(phone, 'Save').click();
  await expect(phone.getByRole('heading', { name: 'Grandma' })).toBeVisible();
  await expect(button(phone, /^Doses today 0 taken 0 pending/)).toBeVisible();
  await expect(button(phone, 'Tasks 0/0')).toBeVisible();
});

test('3. at 10:01 a 09:00 dose shows missed, and the card is flagged', async ({
  server,
  openPhone,
}) => {
  const { ana } = await familyWithGrandma(server);
  const phone = await openPhone({ as: ana });
  await button(phone, /^Doses today/).click();
  await button(phone, 'Add a medicine').click();
  await field(phone, 'Name').fill('Enalapril');
  await field(phone, 'Amount').fill('5 mg');
  await field(phone, 'Time 1').fill('09:00');
  await button(phone, 'Save').click();
  const dose = phone.getByRole('checkbox', { name: /^Enalapril/ });
  await expect(dose).not.toContainText('Missed');

  server.clock.set('2027-01-12T10:01:00+01:00');
  await expect(dose).toContainText('Missed');
  await button(phone, 'Back').click();
  await expect(shown(phone, '09:00 dose not recorded')).toBeVisible();
});

test("4. Ben marks a dose taken, and Ana's Home shows it within 5 seconds", async ({
  server,
  openPhone,
}) => {
  const { ana, ben, addMedicine, page } = await familyWithBen(server);
  await addMedicine();
  const anas = await openPhone({ as: ana });
  const bens = await openPhone({ as: ben, path: page });
  await expect(button(anas, /0 taken 1 pending/)).toBeVisible();
  await bens.getByRole('checkbox', { name: /^Enalapril/ }).click();
  await expect(button(anas, /1 taken 0 pending/)).toBeVisible({
    timeout: 5000,
  });
});

test('5. a temperature of 38.4 is saved and flagged, and 50 is refused', async ({
  server,
  openPhone,
}) => {
  const { ana, path } = await familyWithGrandma(server);
  await expectFeverFlaggedAndFiftyRefused(await openPhone({ as: ana }));
  expect(await ana.call('GET', `${path}/measurements`)).toMatchObject([
    { value1: 38.4, flagged: true },
  ]);
});

test('6. with notifications allowed, a reminder is pushed', async ({
  server,
  openPhone,
}) => {
  const { ana, grandma, reminderPath } = await pairedFamily(server);
  const sender = await openPhone({ as: ana, path: reminderPath });
  const relative = await openPhone({ as: grandma });
  await expectPushWhenAllowed({ sender, relative });
  await relative.getByRole('button', { name: 'Got it: Drink water' }).click();
  await expect(sender.getByRole('alert')).toContainText('Seen');
  await expectAccessible(sender);
  await screenshot(sender, 'reminder-sent');
});

test('6. with notifications denied, a reminder is in the inbox', async ({
  server,
  openPhone,
}) => {
  const { ana, grandma, reminderPath, path } = await pairedFamily(server);
  const sender = await openPhone({ as: ana, path: reminderPath });
  const relative = await openPhone({ as: grandma });
  await expectInboxWhenDenied({ sender, relative });
  expect(await ana.call('GET', `${path}/reminders`)).toMatchObject([
    { status: 'failed' },
  ]);
  await expectAccessible(relative);
  await screenshot(relative, 'inbox-denied');
});

test('7. a task ticked in airplane mode reaches the other member on reconnecting', async ({
  server,
  openPhone,
}) => {
  const { ana, ben, grandma, path, put } = await familyWithBen(server);
  await put('tasks', {
    memberId: grandma.id,
    title: 'Walk',
    recurrence: 'daily',
  });
  const anas = await openPhone({ as: ana, path: `/app${path}/tasks` });
  const bens = await openPhone({ as: ben, path: `/app${path}/tasks` });
  const [mine, theirs] = [anas, bens].map((phone) =>
    phone.getByRole('checkbox', { name: 'Walk' }),
  );
  await expect(mine).not.toBeChecked();

  await anas.context().setOffline(true);
  await mine.tap();
  await expect(mine).toBeChecked();
  await expect(mine).toContainText('Not sent yet');
  await expect(theirs).not.toBeChecked();

  await anas.context().setOffline(false);
  await expect(theirs).toBeChecked();
  await expect(theirs).toContainText('Done by Ana');
  await expect(mine).not.toContainText('Not sent yet');
  await expectAccessible(bens);
});

test('8. the standard price shows until a coordinator verifies the policy, then the customer price', async ({
  server,
  openPhone,
}) => {
  const { ana } = await familyWithGrandma(server);
  const phone = await openPhone({ as: ana });
  await openService(phone, 'Home physiotherapy');
  await expectOwnPrice(phone, 'Standard price €49');
  await field(phone, 'Address').fill('Calle Mayor 1');
  await addPolicyNumber(phone, 'pol-123');

  const desk = await openDesk(server, openPhone);
  await desk.getByRole('tab', { name: 'Policies (1)' }).click();
  await expectAccessible(desk);
  await screenshot(desk, 'desk-policies');
  await verifyPolicy(desk, 'Ana');

  await expectOwnPrice(phone, 'Customer price €39');
  await expect(shown(phone, 'Total: €39')).toBeVisible();
  await expect(field(phone, 'Address')).toHaveValue('Calle Mayor 1');
});

test('9. one hour of care, or care tomorrow, is blocked; three hours next week is sent', async ({
  server,
  openPhone,
}) => {
  const { ana } = await familyWithGrandma(server);
  const phone = await openPhone({ as: ana });
  await openService(phone, 'Hourly care');
  await expectAccessible(phone);
  await screenshot(phone, 'form');
  await sendRequest(phone, {
    Address: 'Calle Mayor 1',
    Hours: '1',
    Day: '2027-01-13',
  });
  await expect(shown(phone, 'The minimum is 2 hours.')).toBeVisible();
  await expect(shown(phone, /at least 48 hours ahead/)).toBeVisible();
  await expect(shown(phone, /Thursday 14 January, from 14:00/)).toBeVisible();
  await expect(button(phone, /Call 900 100 200/)).toBeVisible();
  await screenshot(phone, 'form-blocked');
  expect(await ana.call('GET', '/requests')).toEqual([]);

  await field(phone, 'Day').fill('2027-01-20');
  await button(phone, 'One hour more').click();
  await button(phone, 'One hour more').click();
  await expect(shown(phone, 'Total: €60')).toBeVisible();
  await button(phone, 'Send request').dblclick();
  await expect(
    button(phone, /^Hourly care.*Grandma.*Pending.*€60/),
  ).toBeVisible();
  expect(await ana.call('GET', '/requests')).toHaveLength(1);
});

test('10. a confirmed request is on the calendar, read-only, and its requester is told', async ({
  server,
  openPhone,
}) => {
  const { ana, ask } = await familyWithGrandma(server);
  await ask({ answers: { diabetes: 'yes' }, comments: 'Ring twice' });
  await ask({ serviceId: 'hourly-care', hours: 4, date: '2027-01-15' });
  const phone = await openPhone({ as: ana, path: '/app/requests' });
  await expect(button(phone, /^Podiatry.*Pending/)).toBeVisible();

  const desk = await openDesk(server, openPhone);
  await expect(desk.getByRole('heading', { level: 2 })).toHaveText([
    /Friday 15 January/,
    /Wednesday 20 January/,
  ]);
  await expectAccessible(desk);
  await screenshot(desk, 'desk-queue');
  await confirmAtDesk(desk, 'Podiatry');

  await expect(
    button(phone, /^Podiatry.*Wed 20 Jan, 10:00.*Confirmed/),
  ).toBeVisible();
  await expectAccessible(phone);
  await screenshot(phone, 'requests');
  await expectToldOfConfirmation(phone);
  await expectReadOnlyVisit(phone, 'Podiatry');
});

test('11. twelve hours before a confirmed visit, Cancel is disabled', async ({
  server,
  openPhone,
}) => {
  const { ana, ask } = await familyWithGrandma(server);
  await confirmed(await server.signUpCoordinator(), await ask());
  server.clock.set('2027-01-19T21:00:00Z');
  const phone = await openPhone({ as: ana, path: '/app/requests' });
  await button(phone, /^Podiatry/).click();
  await expect(button(phone, 'Cancel request')).toBeDisabled();
  await expect(shown(phone, /more than 24 hours ahead/)).toBeVisible();
  await expect(button(phone, 'Call 900 100 200')).toBeVisible();
  await expectAccessible(phone);
  await screenshot(phone, 'request-close');
});

test('12. the invite code ZZZZZZ is not found', async ({
  server,
  openPhone,
}) => {
  const phone = await openPhone({ as: await server.signUp('Ben') });
  await field(phone, 'Invite code').fill('ZZZZZZ');
  await button(phone, 'Join circle').click();
  await expect(phone.getByRole('alert')).toHaveText('Code not found');
});
