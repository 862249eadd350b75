import fc from 'fast-check';
import { formatCalendarDate, parseCalendarDate } from './calendarDate';

afterEach(() => jest.useRealTimers());

test('formats every parsed date as it was written', () => {
  const instants = fc.date({
    min: new Date('1900-01-01'),
    max: new Date('2100-12-31'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(instants, instant => {
      const date = instant.toISOString().slice(0, 10);
      expect(formatCalendarDate(parseCalendarDate(date))).toBe(date);
    }),
    { seed: 1 },
  );
});

test('parses null as the local day, also just before midnight', () => {
  jest.useFakeTimers({ now: new Date(2027, 5, 17, 23, 59) });
  expect(parseCalendarDate(null)).toEqual(new Date(2027, 5, 17, 12));
});
