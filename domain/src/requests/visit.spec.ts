import { ask } from '../testing/sample-request';
import { visitOf } from './visit';

function visit(category, fields) {
  const request = {
    ...ask(fields),
    confirmedStart: '2027-01-20T09:00:00.000Z',
    professionalName: 'Laura',
  };
  return visitOf({ request, category, memberId: 'member', locale: 'en' });
}

test("a relative's visit names the service, the professional and the place", () => {
  expect(visit('health', { serviceId: 'podiatry' })).toMatchObject({
    title: 'Podiatry · Laura',
    location: 'Calle Mayor 1',
    start: '2027-01-20T09:00:00.000Z',
    end: '2027-01-20T09:40:00.000Z',
    bookingId: 'request',
  });
});

test.each([
  ['health', 'psychology', 'Professional visit', null],
  ['physio', 'home-physiotherapy', 'Professional visit', null],
  ['homeCare', 'home-cleaning', 'Home cleaning · Laura', 'Calle Mayor 1'],
])('%s booked for oneself', (category, serviceId, title, location) => {
  const own = visit(category, { serviceId, beneficiaryMemberId: null });
  expect(own).toMatchObject({ title, location });
});
