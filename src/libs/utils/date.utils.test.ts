import fc from 'fast-check';
import { createInstance } from 'i18next';
import {
  formatDate,
  getDaysUntil,
  parseDate,
  toDateString,
  toLocalDate,
} from './date.utils';

/** Jest cannot change the time zone of its process, so this replaces the local getters of `Date`. */
function simulateUtcOffset(offsetHours: number) {
  const shift = (date: Date) =>
    new Date(date.getTime() + offsetHours * 3_600_000);
  for (const unit of ['FullYear', 'Month', 'Date'] as const) {
    jest.spyOn(Date.prototype, `get${unit}`).mockImplementation(function (
      this: Date,
    ) {
      return shift(this)[`getUTC${unit}`]();
    });
  }
}

afterEach(() => {
  jest.restoreAllMocks();
  jest.useRealTimers();
});

test.each([-5, 13])('shows 24 December at UTC offset %i', async offsetHours => {
  const date = {
    format: '{{day}} {{month}} {{year}}',
    months: { 12: 'December' },
  };
  const t = await createInstance().init({
    lng: 'en',
    resources: { en: { translation: { date } } },
  });
  simulateUtcOffset(offsetHours);

  expect(formatDate('2027-12-24', t)).toBe('24 December 2027');
});

test.each([
  [-5, '2027-12-24T02:00:00Z', 1],
  [0, '2027-12-24T23:59:00Z', 0],
  [13, '2027-12-24T12:00:00Z', -1],
  [0, '2026-12-24T00:00:00Z', 365],
])(
  'at UTC offset %i and %s, 24 December is %i days away',
  (offsetHours, now, expectedDays) => {
    simulateUtcOffset(offsetHours);
    expect(getDaysUntil('2027-12-24', new Date(now))).toBe(expectedDays);
  },
);

test('parses a leap day', () => {
  expect(parseDate('2028-02-29')).toEqual({ year: 2028, month: 2, day: 29 });
});

test.each(['2027-02-29', '2027-13-01', '2027-1-1', '24.12.2027', ''])(
  'rejects the date %j',
  date => {
    expect(parseDate(date)).toBeNull();
  },
);

test('converts any date to a local Date and back', () => {
  const dates = fc.date({
    min: new Date('2000-01-01'),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(dates, value => {
      const date = value.toISOString().slice(0, 10);
      expect(toDateString(toLocalDate(date))).toBe(date);
    }),
    { seed: 1 },
  );
});

test('converts null to the local day, also just before midnight', () => {
  jest.useFakeTimers({ now: new Date(2027, 5, 17, 23, 59) });
  expect(toLocalDate(null)).toEqual(new Date(2027, 5, 17, 12));
});
