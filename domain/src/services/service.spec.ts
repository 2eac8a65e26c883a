import { catalogue } from '../testing/sample-request';
import { catalogueSchema, serviceCategories } from './service';

test('the catalogue has the 17 services in four categories', () => {
  const sizes = serviceCategories.map(
    (name) => catalogue.filter(({ category }) => category === name).length,
  );
  expect(sizes).toEqual([5, 2, 5, 5]);
});

test.each(catalogue.filter(({ category }) => category === 'health'))(
  '$id has a full page, a need and two or three questions',
  ({ guide, needs, questions }) => {
    const { duration, ...lists } = guide;
    expect(duration.es).not.toBe(duration.en);
    for (const list of Object.values(lists)) {
      expect(list.length).toBeGreaterThanOrEqual(3);
    }
    expect(needs).toHaveLength(1);
    expect([2, 3]).toContain(questions.length);
  },
);

test.each([
  ['a customer price above the standard', { priceCustomer: 2001 }],
  ['a priced service with one price', { priceStandard: null }],
  ['a quote with prices', { pricing: 'quote' }],
  ['a price in euros', { priceCustomer: 15.5 }],
  ['a missing language', { needs: [{ en: 'Company' }] }],
  ['a repeated id', { id: 'podiatry' }],
])("an operator's catalogue with %s is refused", (_, change) => {
  const [first, ...rest] = catalogue;
  const result = catalogueSchema.safeParse([{ ...first, ...change }, ...rest]);
  expect(result.success).toBe(false);
});
