import { flagOf } from '..';
import { BEN, refusalOf, testCircle } from '../testing/test-circle';
import { measure } from '../testing/test-readings';

function flag(type, text, circle = testCircle()) {
  const reading = measure(circle, type, text);
  const shown = flagOf(reading, circle.grandma.ownLimits);
  expect(reading.flagged).toBe(shown !== null);
  return shown;
}

test.each([
  ['temperature', '35 °C', null],
  ['temperature', '37.94 °C', null],
  ['temperature', '37.95 °C', 'high'],
  ['temperature', '38 °C', 'high'],
  ['temperature', '38,4 °C', 'high'],
  ['temperature', '100.3 °F', null],
  ['temperature', '100.4 °F', 'high'],
  ['glucose', '69 mg/dL', 'low'],
  ['glucose', '69.5 mg/dL', null],
  ['glucose', '70 mg/dL', null],
  ['glucose', '180 mg/dL', null],
  ['glucose', '181 mg/dL', 'high'],
  ['glucose', '3.8 mmol/L', 'low'],
  ['glucose', '3.9 mmol/L', null],
  ['glucose', '10 mmol/L', null],
  ['glucose', '10.1 mmol/L', 'high'],
  ['bloodPressure', '139/89 mmHg', null],
  ['bloodPressure', '140/70 mmHg', 'high'],
  ['bloodPressure', '120/90 mmHg', 'high'],
  ['bloodPressure', '90/40 mmHg', null],
  ['bloodPressure', '89/60 mmHg', 'low'],
  ['heartRate', '49 bpm', 'low'],
  ['heartRate', '50 bpm', null],
  ['heartRate', '100 bpm', null],
  ['heartRate', '101 bpm', 'high'],
  ['oxygen', '93 %', 'low'],
  ['oxygen', '94 %', null],
  ['oxygen', '100 %', null],
  ['weight', '20 kg', null],
  ['weight', '771 lb', null],
])('%s of %s has the flag %s', (type, text, expected) => {
  expect(flag(type, text)).toBe(expected);
});

describe("a relative's own limits", () => {
  test.each([
    ['oxygen', '88 %', null],
    ['oxygen', '87 %', 'low'],
    ['heartRate', '45 bpm', null],
    ['heartRate', '44 bpm', 'low'],
    ['heartRate', '101 bpm', 'high'],
  ])('give %s of %s the flag %s', (type, text, expected) => {
    const circle = testCircle();
    circle.editGrandma({ ownLimits: { oxygenLow: '88', heartRateLow: 45 } });
    expect(flag(type, text, circle)).toBe(expected);
  });

  test('name who set them, until they are cleared', () => {
    const circle = testCircle();
    circle.editGrandma({ ownLimits: { oxygenLow: 88 } }, BEN);
    circle.editGrandma({ allergies: 'Penicillin' });
    expect(circle.grandma.ownLimits.setBy).toBe(BEN);
    circle.editGrandma({ ownLimits: { oxygenLow: '' } });
    expect(circle.grandma.ownLimits).toBeNull();
  });

  test.each([
    { heartRateLow: 90, heartRateHigh: 60 },
    { heartRateLow: 110 },
    { heartRateHigh: 45 },
    { oxygenLow: 101 },
  ])('are refused as %j, which would flag everything', (ownLimits) => {
    expect(
      refusalOf(() => testCircle().editGrandma({ ownLimits })).status,
    ).toBe(422);
  });
});
