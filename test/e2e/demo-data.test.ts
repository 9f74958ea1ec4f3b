import { getData, signInAs } from '../../dev/harness/members';

import { setUpHarness } from './support/harness';

const harness = setUpHarness({ hasDemoPlaces: true });

it('shows demo places around the start position of the preview', async () => {
  const { page } = await harness.openDevice();

  await page.getByTestId('map').getByLabel('Hondenweide Sint Pieter').waitFor();
});

it('gives the moderator login a flagged report to decide on', async () => {
  const moderator = await signInAs(harness, 'moderator');

  const { reports } = await getData(moderator.api.GET('/reports'));

  expect(reports[0]).toMatchObject({ flagged: true, target: { title: 'Bloemenhuis Glacis' } });
});
