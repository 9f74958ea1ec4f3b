import type { LeashPeriod, LeashSchedule } from './schedule';

export const LEASH_PRESET_NAMES = ['beach', 'breeding', 'evening'] as const;
type LeashPresetName = (typeof LEASH_PRESET_NAMES)[number];

export const EMPTY_SCHEDULE: LeashSchedule = { leashPeriods: [], defaultLeashRule: null };
export const ALL_DAY = { startTime: null, endTime: null };
export const DAYTIME = { startTime: '10:00', endTime: '19:00' };

export const LEASH_PRESETS: Record<LeashPresetName, LeashSchedule> = {
  beach: {
    leashPeriods: [{ rule: 'prohibited', startDate: '05-01', endDate: '09-30', ...DAYTIME }],
    defaultLeashRule: 'off_leash',
  },
  breeding: {
    leashPeriods: [{ rule: 'leashed', startDate: '03-15', endDate: '07-15', ...ALL_DAY }],
    defaultLeashRule: 'off_leash',
  },
  evening: {
    leashPeriods: [
      {
        rule: 'off_leash',
        startDate: '01-01',
        endDate: '12-31',
        startTime: '19:00',
        endTime: '10:00',
      },
    ],
    defaultLeashRule: 'leashed',
  },
};

function serializeSchedule({ leashPeriods, defaultLeashRule }: LeashSchedule): string {
  const periods = leashPeriods.map(({ rule, startDate, endDate, startTime, endTime }) => [
    rule,
    startDate,
    endDate,
    startTime,
    endTime,
  ]);
  return JSON.stringify([periods, defaultLeashRule]);
}

export function findPresetName(schedule: LeashSchedule): LeashPresetName | undefined {
  return LEASH_PRESET_NAMES.find(
    (name) => serializeSchedule(LEASH_PRESETS[name]) === serializeSchedule(schedule),
  );
}

/** The new period's rule differs from the default, since it would otherwise change nothing. */
export function addPeriod(schedule: LeashSchedule): LeashSchedule {
  const defaultLeashRule = schedule.defaultLeashRule ?? 'off_leash';
  const rule = defaultLeashRule === 'off_leash' ? 'leashed' : 'off_leash';
  const period: LeashPeriod = { rule, startDate: '04-01', endDate: '09-30', ...ALL_DAY };
  return { leashPeriods: [...schedule.leashPeriods, period], defaultLeashRule };
}

export function replacePeriod(
  { leashPeriods, defaultLeashRule }: LeashSchedule,
  index: number,
  period: LeashPeriod,
): LeashSchedule {
  return {
    leashPeriods: leashPeriods.map((other, otherIndex) => (otherIndex === index ? period : other)),
    defaultLeashRule,
  };
}

export function removePeriod(
  { leashPeriods, defaultLeashRule }: LeashSchedule,
  index: number,
): LeashSchedule {
  const otherPeriods = leashPeriods.filter((_, otherIndex) => otherIndex !== index);
  return otherPeriods.length > 0
    ? { leashPeriods: otherPeriods, defaultLeashRule }
    : EMPTY_SCHEDULE;
}
