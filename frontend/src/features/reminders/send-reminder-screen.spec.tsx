import { fireEvent, screen } from '@testing-library/react-native';
import {
  familyWithRosa,
  meanwhile,
  renderOn,
} from '../../testing/cared-for-family';
import { SendReminderScreen } from './send-reminder-screen';

let family: Awaited<ReturnType<typeof familyWithRosa>>;
const press = (role, name) =>
  meanwhile(() => fireEvent.press(screen.getByRole(role, { name })));
const type = (text) =>
  fireEvent.changeText(screen.getByLabelText('Message'), text);
const stored = () => Object.values(family.server.records.reminders);

function open(memberId = family.rosaId) {
  const route = { params: { circleId: family.circleId, memberId } };
  return renderOn(family.ana, <SendReminderScreen route={route} />);
}

beforeEach(async () => {
  family = await familyWithRosa();
});

it('sends a preset, then another message, as two reminders', async () => {
  await open();
  await press('radio', 'Drink water');
  await press('button', 'Send now');
  type('Call me');
  await press('button', 'Send now');
  expect(stored()).toMatchObject([
    { text: 'Drink water', toMemberId: family.rosaId },
    { text: 'Call me' },
  ]);
});

it("schedules by the relative's clock, and cancels", async () => {
  const abuelo = await family.put('members', {
    ...{ displayName: 'Abuelo', isCaredFor: true },
    timeZone: 'America/Mexico_City',
  });
  await open(abuelo.id);
  expect(screen.getByText('Abuelo has no phone paired')).toBeTruthy();
  type('Pills');
  await press('radio', 'Later');
  expect(screen.getByText('02:00')).toBeTruthy();
  await press('button', 'Schedule');
  expect(stored()).toMatchObject([{ sendAt: '2027-01-12T08:00:00.000Z' }]);
  await press('button', 'Cancel reminder: Pills');
  expect(screen.getAllByText('Cancelled')).toHaveLength(2);
});

it('keeps what was typed when offline or too long', async () => {
  await open();
  type('a'.repeat(201));
  await press('button', 'Send now');
  expect(screen.getByText(/200 characters/)).toBeTruthy();

  type('Drink some water');
  await meanwhile(() => family.ana.setOnline(false));
  await press('button', 'Send now');
  expect(screen.getByText("You're offline")).toBeTruthy();
  expect(screen.getByDisplayValue('Drink some water')).toBeTruthy();
  expect(stored()).toEqual([]);
});
