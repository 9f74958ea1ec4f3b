import { i18n } from '@/lib/i18n';

import { describeSchedule } from './describe';
import { LEASH_PRESETS } from './editing';
import { getLeashStatus } from './schedule';
import { summarizeLeashRules } from './summary';

const replaceNoBreakSpaces = (text) => text.replaceAll('\u00a0', ' ');

function getSummary(schedule, time = '2027-01-10T12:00+01:00') {
  const nowMs = Date.parse(time);
  const { headline, nextChange } = summarizeLeashRules(
    true,
    getLeashStatus(schedule, nowMs),
    nowMs,
  );
  return replaceNoBreakSpaces(`${headline}, ${nextChange}`);
}

afterEach(() => i18n.changeLanguage('en'));

it.each([
  ['beach', '2027-01-10T12:00+01:00', 'Off-leash now, until 1 May'],
  ['beach', '2027-07-01T08:00+02:00', 'Off-leash now, until 10:00'],
  ['beach', '2027-07-01T12:00+02:00', 'No dogs now, off-leash from 19:00'],
  ['beach', '2027-07-01T20:00+02:00', 'Off-leash now, until 10:00 tomorrow'],
  ['breeding', '2027-03-14T12:00+01:00', 'Off-leash now, until midnight'],
  ['breeding', '2027-04-01T12:00+02:00', 'On the leash now, off-leash from 16 July'],
])('describes the %s preset at %s as "%s"', (presetName, time, expectedText) => {
  expect(getSummary(LEASH_PRESETS[presetName], time)).toBe(expectedText);
});

it.each([
  ['nl', 'Mag nu los, tot 1 mei'],
  ['fr', 'Sans laisse en ce moment, chiens interdits dès le 1er mai'],
])('writes the date of a change in %s', async (language, expectedText) => {
  await i18n.changeLanguage(language);

  expect(getSummary(LEASH_PRESETS.beach)).toBe(expectedText);
});

it('says that a zone that is not seasonal is off-leash all year', () => {
  expect(summarizeLeashRules(false, null, Date.now()).headline).toBe('Off-leash all year');
});

it('claims no rule for a seasonal zone without periods', () => {
  expect(summarizeLeashRules(true, null, Date.now()).rule).toBe('unknown');
});

it('says nothing about a place that is not a zone', () => {
  expect(summarizeLeashRules(null, null, Date.now())).toBeNull();
});

it.each([
  ['breeding', ['15 Mar – 15 Jul: on the leash', 'At other times: off-leash']],
  ['evening', ['Every day, 19:00–10:00: off-leash', 'At other times: on the leash']],
])('reads the %s preset back', (presetName, expectedLines) => {
  expect(describeSchedule(LEASH_PRESETS[presetName]).map(replaceNoBreakSpaces)).toEqual(
    expectedLines,
  );
});
