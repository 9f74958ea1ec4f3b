import fc from 'fast-check';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/durations';
import { LEASH_RULES } from '@/constants/enums';

import { getUtcOffset } from './amsterdam-time';
import { toMonthDay, toTime } from './notation';
import { getLeashStatus, LOOKAHEAD_MS } from './schedule';

const SEED = 20270328;

function buildSchedule(defaultLeashRule, ...periods) {
  const leashPeriods = periods.map(([rule, startDate, endDate, startTime, endTime]) => ({
    rule,
    startDate,
    endDate,
    startTime,
    endTime,
  }));
  return { leashPeriods, defaultLeashRule };
}

function memoizeFunction(compute) {
  const results = new Map();
  return (key) => results.get(key) ?? results.set(key, compute(key)).get(key);
}

const getRule = (schedule, time) => getLeashStatus(schedule, Date.parse(time)).rule;
const getNextChange = (schedule, time) => getLeashStatus(schedule, Date.parse(time)).nextChange;

const SUMMER_BEACH = buildSchedule('off_leash', ['prohibited', '05-15', '09-30', '07:00', '21:00']);
const WINTER_FIELD = buildSchedule('leashed', ['off_leash', '10-16', '03-14']);
const NIGHT_PARK = buildSchedule('leashed', ['off_leash', '01-01', '12-31', '19:00', '10:00']);

describe('the rule', () => {
  it.each([
    ['2027-07-01T20:59+02:00', 'prohibited'],
    ['2027-07-01T21:00+02:00', 'off_leash'],
    ['2027-07-02T06:59+02:00', 'off_leash'],
    ['2027-07-02T07:00+02:00', 'prohibited'],
    ['2027-09-30T12:00+02:00', 'prohibited'],
    ['2027-10-01T12:00+02:00', 'off_leash'],
  ])('of a summer beach at %s is %s', (time, expectedRule) => {
    expect(getRule(SUMMER_BEACH, time)).toBe(expectedRule);
  });

  it.each([
    ['2026-12-31T12:00+01:00', 'off_leash'],
    ['2027-01-01T12:00+01:00', 'off_leash'],
    ['2027-03-14T23:59+01:00', 'off_leash'],
    ['2027-03-15T00:00+01:00', 'leashed'],
  ])('of a period across New Year at %s is %s', (time, expectedRule) => {
    expect(getRule(WINTER_FIELD, time)).toBe(expectedRule);
  });

  it.each([
    ['2027-07-01T12:59-04:00', 'leashed'],
    ['2027-07-01T13:00-04:00', 'off_leash'],
    ['2027-07-01T18:30-04:00', 'off_leash'],
    ['2027-07-02T04:00-04:00', 'leashed'],
  ])('of a period across midnight at %s in New York is %s', (time, expectedRule) => {
    expect(getRule(NIGHT_PARK, time)).toBe(expectedRule);
  });

  it.each([
    ['2027-06-01T05:00+02:00', 'leashed'],
    ['2027-07-01T05:00+02:00', 'off_leash'],
  ])('of a night follows the date on which it starts: at %s it is %s', (time, expectedRule) => {
    const juneNights = buildSchedule('leashed', ['off_leash', '06-01', '06-30', '22:00', '06:00']);

    expect(getRule(juneNights, time)).toBe(expectedRule);
  });

  it('is the strictest one where periods overlap', () => {
    const schedule = buildSchedule(
      'off_leash',
      ['leashed', '03-01', '09-30'],
      ['prohibited', '06-01', '06-30'],
      ['off_leash', '06-10', '06-20'],
    );

    expect(getRule(schedule, '2027-06-15T12:00+02:00')).toBe('prohibited');
  });

  it.each([
    ['2028-02-29T12:00+01:00', 'off_leash'],
    ['2027-02-28T12:00+01:00', 'off_leash'],
    ['2027-03-01T00:00+01:00', 'leashed'],
  ])('of a period that ends on 02-29 at %s is %s', (time, expectedRule) => {
    expect(getRule(buildSchedule('leashed', ['off_leash', '11-01', '02-29']), time)).toBe(
      expectedRule,
    );
  });

  it('is unknown without periods', () => {
    expect(getLeashStatus(buildSchedule(null), Date.now())).toBeNull();
  });
});

describe('the next change', () => {
  it('skips a boundary between two periods of one rule', () => {
    const schedule = buildSchedule(
      'off_leash',
      ['leashed', '03-01', '03-31'],
      ['leashed', '04-01', '04-30'],
    );

    expect(getNextChange(schedule, '2027-03-10T12:00+01:00')).toEqual({
      rule: 'off_leash',
      timeMs: Date.parse('2027-05-01T00:00+02:00'),
    });
  });

  it('is at the clock change for a time that summer time skips', () => {
    const schedule = buildSchedule('off_leash', ['leashed', '03-28', '03-28', '02:30', '09:00']);

    expect(getNextChange(schedule, '2027-03-27T12:00+01:00').timeMs).toBe(
      Date.parse('2027-03-28T03:00+02:00'),
    );
  });

  it('is null when one rule always holds', () => {
    const schedule = buildSchedule('off_leash', ['leashed', '01-01', '12-31']);

    expect(getNextChange(schedule, '2027-03-10T12:00+01:00')).toBeNull();
  });
});

describe('against the time zone database', () => {
  const formatter = new Intl.DateTimeFormat('sv', {
    timeZone: 'Europe/Amsterdam',
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const getReferenceOffsetMs = memoizeFunction(
    (timeMs) => Date.parse(`${formatter.format(timeMs).replace(' ', 'T')}Z`) - timeMs,
  );

  const leapYearDates = Array.from({ length: 366 }, (_, index) =>
    toMonthDay(Date.UTC(2024, 0, 1 + index) / DAY_MS),
  );

  /** Treats a period as a span of fixed length that starts on each of its dates. */
  function createSpanCheck({ startDate, endDate, startTime, endTime }) {
    const twoYears = [...leapYearDates, ...leapYearDates];
    const startIndex = twoYears.indexOf(startDate);
    const dates = twoYears.slice(startIndex, twoYears.indexOf(endDate, startIndex) + 1);
    const startsOnDay = memoizeFunction((dayMs) => dates.includes(toMonthDay(dayMs / DAY_MS)));
    const [startMs, endMs] = [startTime, endTime].map((time) =>
      Date.parse(`1970-01-01T${time ?? '00:00'}Z`),
    );
    const lengthMs = (endMs - startMs + DAY_MS) % DAY_MS || DAY_MS;
    return (localMs) => {
      const elapsedMs = (localMs - startMs) % DAY_MS;
      return elapsedMs < lengthMs && startsOnDay(localMs - startMs - elapsedMs);
    };
  }

  function createReference({ leashPeriods, defaultLeashRule }) {
    const spans = leashPeriods
      .map((period) => ({ rule: period.rule, contains: createSpanCheck(period) }))
      .sort((a, b) => LEASH_RULES.indexOf(b.rule) - LEASH_RULES.indexOf(a.rule));
    return (timeMs) => {
      const localMs = timeMs + getReferenceOffsetMs(timeMs - (timeMs % HOUR_MS));
      return spans.find(({ contains }) => contains(localMs))?.rule ?? defaultLeashRule;
    };
  }

  function evaluateEachMinute(schedule, nowMs, durationMs) {
    const getReferenceRule = createReference(schedule);
    const rule = getReferenceRule(nowMs);
    for (let timeMs = nowMs; timeMs <= nowMs + durationMs; timeMs += MINUTE_MS) {
      const nextRule = getReferenceRule(timeMs);
      if (nextRule !== rule) return { rule, nextChange: { rule: nextRule, timeMs } };
    }
    return { rule, nextChange: null };
  }

  /** A schedule and a time, with every date within `dayRange` days of `centerDate`. */
  function generateCase(centerDate, dayRange) {
    const centerDay = Date.parse(centerDate) / DAY_MS;
    const date = fc
      .integer({ min: centerDay - dayRange, max: centerDay + dayRange })
      .map(toMonthDay);
    // Half of the times lie around the hour that a clock change skips or repeats.
    const time = fc.oneof(fc.integer({ min: 100, max: 200 }), fc.nat(1439)).map(toTime);
    const times = fc.option(fc.uniqueArray(time, { minLength: 2, maxLength: 2 }), {
      freq: 4,
      nil: [],
    });
    const rule = fc.constantFrom(...LEASH_RULES);
    const period = fc.tuple(rule, date, date, times).map((fields) => fields.flat());
    const schedule = fc
      .tuple(rule, fc.array(period, { minLength: 1, maxLength: 6 }))
      .map(([defaultRule, periods]) => buildSchedule(defaultRule, ...periods));
    const nowMs = fc
      .oneof(fc.integer({ min: -120, max: 120 }), fc.integer({ min: -1440, max: 1440 }))
      .map((minuteCount) => centerDay * DAY_MS + minuteCount * MINUTE_MS);
    return [schedule, nowMs];
  }

  it.each([
    ['the start of summer time', '2027-03-28'],
    ['the end of summer time', '2027-10-31'],
    ['New Year', '2028-01-01'],
    ['a leap day', '2028-02-29'],
  ])('the next change around %s equals minute-by-minute evaluation', (_, centerDate) => {
    const durationMs = 2 * DAY_MS;
    const property = fc.property(...generateCase(centerDate, 2), (schedule, nowMs) => {
      const { rule, nextChange } = getLeashStatus(schedule, nowMs);
      const isInRange = nextChange !== null && nextChange.timeMs <= nowMs + durationMs;

      expect({ rule, nextChange: isInRange ? nextChange : null }).toEqual(
        evaluateEachMinute(schedule, nowMs, durationMs),
      );
    });
    fc.assert(property, { seed: SEED, numRuns: 150 });
  });

  it('a change that is months away equals minute-by-minute evaluation', () => {
    const property = fc.property(...generateCase('2027-02-10', 182), (schedule, nowMs) => {
      expect(getLeashStatus(schedule, nowMs)).toEqual(
        evaluateEachMinute(schedule, nowMs, LOOKAHEAD_MS),
      );
    });
    fc.assert(property, { seed: SEED, numRuns: 12 });
  });

  it('every clock change from 2020 to 2060 is at the right minute', () => {
    for (let timeMs = Date.UTC(2020, 0); timeMs < Date.UTC(2060, 0);) {
      const { offsetMs, endMs } = getUtcOffset(timeMs);

      expect([timeMs, endMs - MINUTE_MS].map(getReferenceOffsetMs)).toEqual([offsetMs, offsetMs]);
      timeMs = endMs;
    }
  });
});
