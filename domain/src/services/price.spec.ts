import { parseInput } from '../input/parse-input';
import { catalogue, refusalOf } from '../testing/sample-request';
import { formatEuros } from './money';
import { priceOf, typedPricesInput } from './price';

const table = [
  ['hourly-care', 1600, 2000],
  ['home-cleaning', 1400, 1750],
  ['post-operative-care', 1900, 2400],
  ['free-advice', null, null],
  ['convalescence-help', 1700, 2100],
  ['home-physiotherapy', 3900, 4900],
  ['home-rehabilitation', 4200, 5400],
  ['psychology', 4500, 6000],
  ['speech-therapy', 3800, 4800],
  ['occupational-therapy', 4000, 5200],
  ['podiatry', 2800, 3600],
  ['dental-services', 4500, 6500],
  ['bathtub-to-shower', 89000, 109000],
  ['handyman', 5900, 7500],
  ['home-adaptation', null, null],
  ['total-protection', 14900, 18900],
  ['custom-quote', null, null],
];

test('the table below covers the whole catalogue', () => {
  expect(table.map(([id]) => id)).toEqual(catalogue.map(({ id }) => id));
});

describe.each(table)('%s', (id, customer, standard) => {
  const prices = catalogue.find((service) => service.id === id);
  test.each([
    [undefined, standard],
    ['none', standard],
    ['pending', standard],
    ['verified', customer],
  ])('for status %s costs %s', (customerStatus, expected) => {
    expect(priceOf({ prices, customerStatus })?.total ?? null).toBe(expected);
  });
});

test('an hourly total is price × hours, with what a customer would pay', () => {
  const prices = { priceCustomer: 1400, priceStandard: 1750 };
  expect(priceOf({ prices, customerStatus: 'pending', hours: 3 })).toEqual({
    tier: 'standard',
    unitPrice: 1750,
    total: 5250,
    customerTotal: 4200,
    standardTotal: 5250,
    saving: 1050,
  });
});

test.each([
  [3900, 'en', '€39'],
  [1750, 'en', '€17.50'],
  [1750, 'es', '17,50\u00a0€'],
])('%i cents in %s read %s', (cents, locale, text) => {
  expect(formatEuros(cents, locale)).toBe(text);
});

describe('prices that a coordinator types', () => {
  const type = (priceCustomer) =>
    parseInput(typedPricesInput, { priceCustomer, priceStandard: '2000' });

  test.each([
    ['19,99', 1999],
    ['19.9', 1990],
    [' 39 € ', 3900],
    ['1 090', 109000],
    ['2000', 200000],
  ])('"%s" is %i cents', (typed, cents) => {
    expect(type(typed).priceCustomer).toBe(cents);
  });

  test.each(['1.090', '1,090', '', '0', '-5', 'ten', '2000.01'])(
    '"%s" is refused',
    (typed) => {
      expect(refusalOf(() => type(typed)).fields).toHaveProperty(
        'priceCustomer',
      );
    },
  );
});
