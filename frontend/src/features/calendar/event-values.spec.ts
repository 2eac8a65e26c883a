import {
  blankEvent,
  bodyOfEvent,
  eventFormSchema,
  shownValues,
  valuesOfEvent,
} from './event-values';

const madrid = 'Europe/Madrid';
const typed = {
  ...blankEvent,
  title: 'Cardiology',
  date: '2027-03-28',
  time: '10:00',
};
const bodyOf = (values) =>
  bodyOfEvent(
    eventFormSchema.parse(shownValues({ ...typed, ...values })),
    madrid,
  );

it("reads the times on the relative's clock, on the day it changes too", () => {
  expect(bodyOf({ endTime: '11:30' })).toMatchObject({
    start: '2027-03-28T08:00:00.000Z',
    end: '2027-03-28T09:30:00.000Z',
  });
  expect(bodyOf({}).end).toBeNull();
});

it('sends dates alone for an annotation, whatever time was typed before', () => {
  expect(bodyOf({ kind: 'annotation', endTime: '11:00' })).toMatchObject({
    start: '2027-03-28',
    end: null,
  });
});

it('asks for a time unless the event takes all day', () => {
  const isValid = (values) =>
    eventFormSchema.safeParse(shownValues({ ...typed, time: '', ...values }))
      .success;
  expect([isValid({}), isValid({ allDay: true })]).toEqual([false, true]);
});

it.each([
  { endTime: '11:00' },
  { endDate: '2027-03-30', endTime: '09:00' },
  { allDay: true, time: '', endDate: '2027-04-02' },
])('opens a saved event as it was typed: %j', (values) => {
  expect(valuesOfEvent(bodyOf(values), madrid)).toEqual({
    ...typed,
    ...values,
  });
});
