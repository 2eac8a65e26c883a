import { refusalOf, testCircle } from '../testing/test-circle';
import { measure } from '../testing/test-readings';

const refusal = (type, text, locale?) =>
  refusalOf(() => measure(testCircle(), type, text), locale);

describe.each([
  [
    'temperature',
    '°C',
    ['35', '45', '34.95', '45.04'],
    ['34.9', '45.05', '50', '98.6'],
    '35–45',
  ],
  ['temperature', '°F', ['95', '113'], ['94.9', '113.1', '37'], '95–113'],
  ['glucose', 'mg/dL', ['20', '600', '19.5'], ['19', '601', '5.6'], '20–600'],
  [
    'glucose',
    'mmol/L',
    ['1.1', '1.2', '33.3'],
    ['1', '33.4', '110'],
    '1.2–33.3',
  ],
  [
    'bloodPressure',
    'mmHg',
    ['60/30', '250/150'],
    ['59/40', '251/90', '12/8'],
    '60–250',
  ],
  ['heartRate', 'bpm', ['20', '250'], ['19', '251', '0', '-70'], '20–250'],
  ['oxygen', '%', ['50', '100'], ['49', '100.1'], '50–100'],
  ['weight', 'kg', ['20', '350'], ['19.9', '350.1', '68000'], '20–350'],
  ['weight', 'lb', ['44.1', '771.6'], ['44', '771.7'], '44.1–771.6'],
])('%s in %s', (type, unit, accepted, refused, range) => {
  test.each(accepted)('%s is stored as typed', (typed) => {
    const [value1, value2 = null] = typed.split('/').map(Number);
    expect(measure(testCircle(), type, `${typed} ${unit}`)).toMatchObject({
      value1,
      value2,
      unit,
    });
  });

  test.each(refused)('%s is refused, naming the range and unit', (typed) => {
    expect(refusal(type, `${typed} ${unit}`)).toMatchObject({
      status: 422,
      code: 'outOfRange',
      fields: { value1: `Enter a value in the range ${range} ${unit}.` },
    });
  });
});

test.each(['120/29', '200/151', '120'])(
  'a pressure of %s is refused for its lower number',
  (typed) => {
    expect(refusal('bloodPressure', `${typed} mmHg`).fields).toEqual({
      value2: 'Enter a value in the range 30–150 mmHg.',
    });
  },
);

test.each(['80/120', '90/90'])(
  'a pressure of %s is the wrong way round',
  (typed) => {
    expect(refusal('bloodPressure', `${typed} mmHg`).code).toBe(
      'pressureOrder',
    );
  },
);

test('the range is worded in Spanish with a decimal comma', () => {
  expect(refusal('glucose', '40 mmol/L', 'es').message).toContain(
    '1,2–33,3 mmol/L',
  );
});

test.each([
  ['weight', '71,5 kg', 71.5, 'kg'],
  ['weight', ' 71.5  KG', 71.5, 'kg'],
  ['temperature', '38,4 ºc', 38.4, '°C'],
  ['temperature', '37, C', 37, '°C'],
  ['glucose', '5,6 mmol/l', 5.6, 'mmol/L'],
])('%s typed as "%s" is %d %s', (type, typed, value1, unit) => {
  expect(measure(testCircle(), type, typed)).toMatchObject({ value1, unit });
});

test.each(['38,4,1', '38x', '3 8', '3.8e1', '0x26', 'NaN'])(
  '"%s" is not a number',
  (typed) => {
    expect(refusal('temperature', `${typed} °C`).fields.value1).toMatch(
      /^Enter a number/,
    );
  },
);

test('a blank value is asked for', () => {
  expect(refusal('temperature', '  °C').fields.value1).toBe(
    'This is required.',
  );
});

test("another type's unit is refused", () => {
  expect(refusal('weight', '70 bpm').fields).toEqual({ unit: 'Use kg or lb.' });
});
