let mockLocale;

jest.mock('../platform/phone-settings', () => ({
  phoneTimeZone: () => 'Europe/Madrid',
  phoneLocale: () => mockLocale,
}));

describe.each([
  ["the engine's own Intl", undefined],
  ["an English phone's polyfills", 'en'],
  ["a Spanish phone's polyfills", 'es'],
])('%s', (_, phoneLocale) => {
  let en, es, offsets;

  beforeAll(() => {
    jest.resetModules();
    mockLocale = phoneLocale;
    if (phoneLocale) require('../platform/intl-polyfills');
    // Before any screen has asked for the other language.
    const { offsetAt } = require('@family-care/domain');
    offsets = ['Europe/Madrid', 'America/St_Johns', 'Europe/London'].flatMap(
      (zone) =>
        ['2027-01-12', '2027-07-12'].map(
          (day) => offsetAt(Date.parse(day), zone) / 3_600_000,
        ),
    );
    const { createFormat } = require('./format');
    en = createFormat({ locale: 'en', timeZone: 'America/Mexico_City' });
    es = createFormat({ locale: 'es', timeZone: 'Europe/Madrid' });
  });

  test("a time is the viewer's unless a zone is named", () => {
    expect(en.time('2027-01-12T08:00:00Z')).toBe('02:00');
    expect(en.time('2027-01-12T08:00:00Z', 'Europe/Madrid')).toBe('09:00');
    expect(es.time('2027-01-12T23:00:00Z')).toBe('00:00');
  });

  test('08:00 stays 08:00 across the clock change', () => {
    expect(es.time('2027-03-27T07:00:00Z')).toBe('08:00');
    expect(es.time('2027-03-28T06:00:00Z')).toBe('08:00');
  });

  test('zones have their winter and summer offsets', () => {
    expect(offsets).toEqual([1, 2, -3.5, -2.5, 0, 1]);
  });

  test('a date is the same in every zone', () => {
    expect(en.date('2027-01-12')).toBe('12 Jan 2027');
    expect(es.longDay('2027-01-12')).toBe('martes, 12 de enero');
  });

  test('Monday is 1 and Sunday is 7', () => {
    expect([en.weekday(1), es.weekday(7)]).toEqual(['Monday', 'domingo']);
  });

  test('ages round down', () => {
    const ages = [-5, 0.9, 59, 150, 47 * 60, 72 * 60].map((minutes) =>
      en.age(0, minutes * 60_000),
    );
    expect(ages.join()).toBe(
      'just now,just now,59 min ago,2 h ago,47 h ago,3 days ago',
    );
  });

  test('numbers, money and lists follow the language', () => {
    expect([en.number(38.4), es.number(38.4)]).toEqual(['38.4', '38,4']);
    expect([en.money(1850), es.money(1850)]).toEqual([
      '€18.50',
      '18,50\u00a0€',
    ]);
    expect(es.list(['Ana', 'Luis', 'Marta'])).toBe('Ana, Luis y Marta');
  });
});
