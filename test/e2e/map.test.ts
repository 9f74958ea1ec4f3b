import { getMapZoom, isPositionInView, locateMap, moveMap } from '../../dev/harness/map';
import { createMember } from '../../dev/harness/members';
import { createPlace, createUnusedPosition } from '../../dev/harness/places';

import { setUpHarness } from './support/harness';

const GRONINGEN = { lat: 53.22, lon: 6.57 };
const ARLON = { lat: 49.68, lon: 5.82 };

const harness = setUpHarness();

it('acceptance 1: with location denied, a guest sees both countries and can filter', async () => {
  const member = await createMember(harness);
  await createPlace(member, { title: 'Kraan Groningen', point: GRONINGEN });
  await createPlace(member, { title: 'Animalerie Arlon', point: ARLON, category: 'shop' });
  const { page, t } = await harness.openDevice({ permission: 'denied' });
  await locateMap(page).getByLabel('Kraan Groningen').waitFor();
  expect(await isPositionInView(page, GRONINGEN)).toBe(true);
  expect(await isPositionInView(page, ARLON)).toBe(true);

  await page.getByRole('checkbox', { name: t('map.chip.shop') }).click();

  await locateMap(page).getByLabel('Kraan Groningen').waitFor({ state: 'detached' });
  await locateMap(page).getByLabel('Animalerie Arlon').waitFor();
});

it.each(['Café Dubbel', 'Kraan Dubbel'])(
  'opens %s, which shares its coordinates with another place',
  async (title) => {
    const member = await createMember(harness);
    const point = createUnusedPosition();
    const cafe = { category: 'hospitality', venueType: 'cafe', dogsInside: true };
    await createPlace(member, { title: 'Café Dubbel', point, ...cafe });
    await createPlace(member, { title: 'Kraan Dubbel', point });
    const { page } = await harness.openDevice({ permission: 'denied' });
    await moveMap(page, point, 17);
    await locateMap(page).getByLabel('2 places').click();

    await locateMap(page).getByLabel(title).click();

    await page.getByRole('heading', { name: title }).waitFor();
    expect(await getMapZoom(page)).toBeGreaterThan(18);
  },
);

it('shows visited places after a restart without a connection', async () => {
  const place = await createPlace(await createMember(harness));
  const { page, setState, restart } = await harness.openDevice({ position: place.centroid });
  await locateMap(page).getByLabel(place.title).waitFor();

  await setState({ isOnline: false });
  await restart();

  await locateMap(page).getByLabel(place.title).waitFor();
});

it('opens the nearby list when it is dragged to the top of the screen', async () => {
  const { page } = await harness.openDevice();
  const headerButton = page.locator('[aria-expanded]').first();
  // Hovering waits until the sheet has stopped moving.
  await headerButton.hover();
  const header = await headerButton.boundingBox();
  // Beside the header's button, which a mouse would also click.
  const x = 8;
  await page.mouse.move(x, (header?.y ?? 0) + 20);

  await page.mouse.down();
  await page.mouse.move(x, 1, { steps: 30 });
  await page.mouse.up();

  await page.locator('[aria-expanded=true]').waitFor();
});
