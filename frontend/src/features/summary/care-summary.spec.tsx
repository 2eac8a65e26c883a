import { screen } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { testFamily } from '../../sync/testing/test-family';
import { doing, press, renderApp, type } from '../../testing/render-app';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));
beforeEach(() => printAsync.mockReset());

async function family() {
  const home = await testFamily();
  const { ana, circleId, grandma, put, server } = home;
  return {
    ...home,
    open: () =>
      renderApp(ana, 'CareSummary', { circleId, memberId: grandma.id }),
    edit: (fields, by = ana) =>
      put(
        'members',
        { displayName: 'Grandma', ...fields },
        { id: grandma.id, by },
      ),
    stored: () => server.records.members[grandma.id],
  };
}

async function printed() {
  await press('Print or save as PDF');
  return printAsync.mock.lastCall[0].html;
}

test('blank allergies read as not filled in, on screen and on paper', async () => {
  await (await family()).open();
  expect(screen.getAllByText('Not filled in')).toHaveLength(3);
  expect(await printed()).toMatch(/Allergies<\/h2><p[^>]*>Not filled in/);
});

test('offline it opens and prints, and says how old its data is', async () => {
  const { open, addMedicine, ana, clock } = await family();
  await addMedicine();
  await open();
  await doing(() => ana.setOnline(false));
  await doing(() => clock.jumpTo('2027-01-13T12:00:00Z'));
  expect(screen.getByText('Data as of 12 Jan 2027, 08:00')).toBeOnTheScreen();
  expect(
    screen.getByText('Later entries by the family may be missing.'),
  ).toBeOnTheScreen();
  const page = await printed();
  for (const text of [
    'Data as of 12 Jan 2027, 08:00',
    'Later entries',
    'Enalapril · 5 mg',
  ])
    expect(page).toContain(text);
});

test("every one of people's texts is escaped on paper", async () => {
  const { open, addMedicine, edit, put, grandma } = await family();
  const marked = (field) => `<i>${field}`;
  await edit({
    displayName: marked('name'),
    allergies: marked('allergies'),
    conditions: marked('conditions'),
    contacts: [{ name: marked('contact'), phone: '112' }],
  });
  const medicine = await addMedicine({
    name: marked('medicine'),
    dose: marked('old'),
  });
  await put(
    'medications',
    { ...medicine, dose: marked('dose'), instructions: marked('how') },
    { id: medicine.id },
  );
  await put('measurements', {
    memberId: grandma.id,
    type: 'weight',
    value1: 70,
    unit: 'kg',
    takenAt: '2027-01-12T06:00:00Z',
  });
  await open();
  const page = await printed();
  expect(page).not.toContain('<i>');
  for (const field of [
    'name',
    'allergies',
    'conditions',
    'contact',
    'medicine',
    'old',
    'dose',
    'how',
  ])
    expect(page).toContain(`&lt;i&gt;${field}`);
});

test('closing the print dialog is no failure, and a real one is shown', async () => {
  await (await family()).open();
  const failure = 'Something went wrong. Try again.';
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await printed();
  expect(screen.queryByText(failure)).toBeNull();
  jest.spyOn(console, 'error').mockImplementationOnce(() => {});
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
  await printed();
  expect(screen.getByText(failure)).toBeOnTheScreen();
});

test("details are checked and saved, without losing somebody else's change", async () => {
  const { open, edit, stored, ben } = await family();
  await open();
  await press('Edit allergies, conditions and contacts');
  await type('Allergies', ' Penicillin ');
  await press('Add a contact');
  await press('Add a contact');
  await type('Name of contact 1', 'Pilar');
  await type('Phone of contact 1', 'next door');
  await press('Save');
  expect(screen.getByText(/^Enter a phone number/)).toBeOnTheScreen();

  await type('Phone of contact 1', '600 111 222');
  await doing(() => edit({ conditions: 'Diabetes' }, ben));
  await press('Save');
  expect(screen.getByText(/Conditions: now “Diabetes”/)).toBeOnTheScreen();
  await press('Save');
  expect(stored()).toMatchObject({
    allergies: 'Penicillin',
    conditions: 'Diabetes',
    contacts: [{ name: 'Pilar', phone: '600 111 222' }],
  });
  expect(screen.getByText('Allergies: Penicillin')).toBeOnTheScreen();
});

test('a removed contact takes its own text with it', async () => {
  const { open, edit, stored } = await family();
  const contacts = ['Pilar', 'Luis'].map((name) => ({
    name,
    phone: '600 111 222',
  }));
  await edit({ contacts });
  await open();
  await press('Edit allergies, conditions and contacts');
  await press('Remove contact 1');
  await press('Save');
  expect(stored().contacts).toEqual([contacts[1]]);
});
