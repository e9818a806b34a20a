import { addMonths } from 'date-fns/addMonths';
import { parseISO } from 'date-fns/parseISO';
import fc from 'fast-check';
import { dueInMonth, dueNext, REPEATS } from '@/engine';
import { toDay } from '@/shared/services/clock';

const daysOf = ({ occurrences }) => occurrences.map(({ day }) => day);

test.each([
  ['monthly', '2027-01-31', ['2027-02-28', '2027-03-31']],
  ['monthly', '2027-08-31', ['2027-09-30', '2027-10-31', '2027-11-30']],
  ['monthly', '2027-12-30', ['2028-01-30', '2028-02-29', '2028-03-30']],
  ['yearly', '2028-02-29', ['2029-02-28', '2030-02-28', '2031-02-28', '2032-02-29']],
])('%s from %s keeps its day where the month has it', (repeat, dueDate, later) => {
  const next = dueNext({ events: [{ dueDate, repeat }], from: '2027-01-01', count: later.length + 1 });
  expect(daysOf(next)).toEqual([dueDate, ...later]);
});

test('a month lists what is due in it by day, and no repeat before its first date', () => {
  const events = [
    { title: 'rent', dueDate: '2020-01-31', repeat: 'monthly' },
    { title: 'insurance', dueDate: '2025-02-10', repeat: 'yearly' },
    { title: 'road tax', dueDate: '2025-03-10', repeat: 'yearly' },
    { title: 'dentist', dueDate: '2027-02-10', repeat: 'none' },
    { title: 'lease', dueDate: '2027-03-01', repeat: 'monthly' },
  ];
  const { occurrences } = dueInMonth({ events, day: '2027-02-15' });
  expect(occurrences.map(({ event, day }) => `${day} ${event.title}`)).toEqual([
    '2027-02-10 insurance',
    '2027-02-10 dentist',
    '2027-02-28 rent',
  ]);
});

test.each(['2027-02-30', '2027-13-01', '2027-01-00', '7 January', ''])('"%s" is no day', (day) => {
  expect(dueInMonth({ events: [], day })).toEqual({ error: 'outOfRange', field: 'day' });
  const events = [{ dueDate: day, repeat: 'monthly' }];
  expect(dueNext({ events, from: '2027-01-01', count: 1 })).toEqual({ error: 'outOfRange', field: 'events' });
});

test('repeats end with the last year of four digits', () => {
  const events = [{ dueDate: '9999-11-30', repeat: 'monthly' }];
  expect(daysOf(dueNext({ events, from: '2027-01-01', count: 5 }))).toEqual(['9999-11-30', '9999-12-30']);
});

test('the soonest occurrences are those that date-fns gives when it lists them all', () => {
  const anyDay = fc.date({ min: new Date(2024, 0), max: new Date(2029, 0), noInvalidDate: true }).map(toDay);
  const anyEvents = fc.array(fc.record({ dueDate: anyDay, repeat: fc.constantFrom(...REPEATS) }));
  const listAll = (event) =>
    Array.from({ length: { none: 1, monthly: 75, yearly: 20 }[event.repeat] }, (_, index) => ({
      event,
      day: toDay(addMonths(parseISO(event.dueDate), event.repeat === 'yearly' ? 12 * index : index)),
    }));
  fc.assert(
    fc.property(anyEvents, anyDay, fc.nat(12), (events, from, count) => {
      const coming = events.flatMap(listAll).filter(({ day }) => day >= from);
      const soonest = coming.sort((a, b) => a.day.localeCompare(b.day)).slice(0, count);
      expect(dueNext({ events, from, count }).occurrences).toEqual(soonest);
    }),
  );
});
