import { ask, ids, refusalOf } from '../testing/sample-request';

test('a request keeps its pair of prices and the total that applies', () => {
  expect(ask({ priceQuoted: 1 })).toMatchObject({
    status: 'pending',
    priceCustomer: 1600,
    priceStandard: 2000,
    priceQuoted: 6000,
    durationMinutes: 180,
  });
  const requester = { customerStatus: 'verified' };
  expect(ask({}, { requester }).priceQuoted).toBe(4800);
});

test('hours mean nothing to a service with a fixed price', () => {
  expect(ask({ serviceId: 'podiatry', hours: 5 })).toMatchObject({
    hours: null,
    priceQuoted: 3600,
    durationMinutes: 40,
  });
});

test('a quote is asked for with a description, and has no price', () => {
  const request = ask({
    serviceId: 'custom-quote',
    comments: 'Paint the hall',
  });
  expect(request.priceQuoted).toBeNull();
});

test.each([
  [{ hours: 1 }, 'minimumHours', 'hours'],
  [{ hours: null }, 'minimumHours', 'hours'],
  [{ hours: 25 }, 'maximumHours', 'hours'],
  [{ hours: '2,5' }, 'invalid', 'hours'],
  [{ date: '2027-01-13' }, 'tooSoon', 'date'],
  [{ date: '2072-01-13' }, 'tooFarAhead', 'date'],
  [{ date: '2027-02-30' }, 'invalid', 'date'],
  [{ address: '  ' }, 'invalid', 'address'],
  [{ serviceId: 'astrology' }, 'unknownService', 'serviceId'],
  [{ serviceId: 'free-advice' }, 'descriptionNeeded', 'comments'],
  [
    { serviceId: 'handyman', hospitalRoom: '4' },
    'notInHospital',
    'hospitalRoom',
  ],
  [{ beneficiaryMemberId: ids.stranger }, 'notInCircle', 'beneficiaryMemberId'],
  [{ beneficiaryMemberId: ids.gone }, 'notInCircle', 'beneficiaryMemberId'],
  [{ answers: { diabetes: 'yes' } }, 'unknownAnswer', 'answers'],
])('%j is a 422: %s', (fields, code, field) => {
  const refusal = refusalOf(() => ask(fields));
  expect(refusal).toMatchObject({ status: 422, code });
  expect(Object.keys(refusal.fields)).toEqual([field]);
});

test('every broken rule is named at once', () => {
  expect(refusalOf(() => ask({ hours: 1, date: '2027-01-13' })).fields).toEqual(
    {
      hours: 'The minimum is 2 hours.',
      date: 'Choose a day and time at least 48 hours ahead.',
    },
  );
});

test("exactly 48 hours to the slot's start, in the beneficiary's zone, passes", () => {
  const at = Date.parse('2027-01-18T07:00:00Z');
  expect(ask({}, { at }).timeZone).toBe('Europe/Madrid');
  expect(refusalOf(() => ask({}, { at: at + 1 })).code).toBe('tooSoon');
  expect(ask({ beneficiaryMemberId: null }, { at: at + 1 }).timeZone).toBe(
    'America/Mexico_City',
  );
});

test("naming one's own membership is a request for oneself", () => {
  expect(ask({ beneficiaryMemberId: ids.ana }).beneficiaryMemberId).toBeNull();
});

test('someone who has left the circle may not ask', () => {
  expect(refusalOf(() => ask({}, { requester: { id: 'leo' } })).status).toBe(
    403,
  );
});

test('a total other than the one shown asks again', () => {
  expect(ask({ priceShown: 6000 })).not.toHaveProperty('priceShown');
  expect(refusalOf(() => ask({ priceShown: 5400 }))).toMatchObject({
    status: 409,
    message: expect.stringContaining('€60'),
    current: { priceQuoted: 6000 },
  });
});

test('answers are kept with their wording', () => {
  const { answers } = ask({ serviceId: 'podiatry', answers: { seat: 'bed' } });
  expect(answers).toMatchObject([
    { questionId: 'seat', answer: { en: 'In bed', es: 'En la cama' } },
  ]);
});
