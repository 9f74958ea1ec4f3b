/** Places and photos, created through the real API. */
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { PROJECT_DIRECTORY } from '../runtime/project';

import { createMember, getData, type Member, type Schemas } from './members';
import type { ServerUrls } from './server';

type Position = Schemas['Position'];
type Place = Schemas['PlaceDetail'];

const DATA_DIRECTORY = join(PROJECT_DIRECTORY, 'dev/server/data');
const METERS_PER_DEGREE = 111_250;

// An inland grid of 8 x 8 cells, 5 km apart, between Utrecht and Eindhoven.
const GRID_ORIGIN: Position = { lat: 51.6, lon: 5.1 };
const GRID_COLUMN_COUNT = 8;
const GRID_SPACING_M = 5000;
let usedCellCount = 0;

export const SAMPLE_PHOTO_PATH = join(DATA_DIRECTORY, 'photos/german_shepherd.jpg');

export function offsetPosition({ lat, lon }: Position, northM: number, eastM = 0): Position {
  return {
    lat: lat + northM / METERS_PER_DEGREE,
    lon: lon + eastM / (METERS_PER_DEGREE * Math.cos((lat * Math.PI) / 180)),
  };
}

/** Returns a position on land, out of sight of every position returned before. */
export function createUnusedPosition(): Position {
  const index = usedCellCount++;
  const [row, column] = [Math.floor(index / GRID_COLUMN_COUNT), index % GRID_COLUMN_COUNT];
  return offsetPosition(GRID_ORIGIN, row * GRID_SPACING_M, column * GRID_SPACING_M);
}

export function buildSquare(center: Position, sideM: number): [number, number][] {
  const buildCorner = (northSign: number, eastSign: number): [number, number] => {
    const { lat, lon } = offsetPosition(center, (northSign * sideM) / 2, (eastSign * sideM) / 2);
    return [lon, lat];
  };
  return [buildCorner(-1, -1), buildCorner(-1, 1), buildCorner(1, 1), buildCorner(1, -1)];
}

/** Adds a water point at an unused position, unless `fields` says otherwise. */
export function createPlace(
  author: Member,
  fields: Partial<Schemas['NewPlace']> = {},
): Promise<Place> {
  const body: Schemas['NewPlace'] = {
    id: randomUUID(),
    category: 'water_point',
    title: 'Kraan bij de speeltuin',
    point: fields.polygon ? undefined : createUnusedPosition(),
    ...fields,
  };
  return getData(author.api.POST('/places', { body }));
}

/** Adds an all-year off-leash area of 1 ha at an unused position, unless `fields` says otherwise. */
export function createZone(
  author: Member,
  fields: Partial<Schemas['NewPlace']> = {},
): Promise<Place> {
  return createPlace(author, {
    category: 'offleash_zone',
    title: 'Hondenweide De Wilg',
    polygon: buildSquare(createUnusedPosition(), 100),
    seasonal: false,
    ...fields,
  });
}

export function getPlace(api: Member['api'], placeId: string): Promise<Place> {
  return getData(api.GET('/places/{place_id}', { params: { path: { place_id: placeId } } }));
}

/** Has `count` new members confirm `place` on the spot. */
export async function addConfirmations(
  server: ServerUrls,
  place: Place,
  count: number,
): Promise<void> {
  const members = await Promise.all(Array.from({ length: count }, () => createMember(server)));
  const request = { params: { path: { place_id: place.id } }, body: place.centroid };
  for (const { api } of members) {
    await getData(api.POST('/places/{place_id}/confirm', request));
  }
}

export function addPhoto(uploader: Member, place: { id: string }): Promise<Schemas['Photo']> {
  const form = new FormData();
  form.append('file', new Blob([readFileSync(SAMPLE_PHOTO_PATH)]), 'photo.jpg');
  return getData(
    uploader.api.POST('/places/{place_id}/photos', {
      params: { path: { place_id: place.id } },
      body: { file: '' },
      bodySerializer: () => form,
    }),
  );
}

export function findDemoPlaceId(title: string): string {
  const place = ['maastricht_places.jsonl', 'country_places.jsonl']
    .flatMap((name) => readFileSync(join(DATA_DIRECTORY, name), 'utf8').trim().split('\n'))
    .map((line): Schemas['NewPlace'] => JSON.parse(line).place)
    .find((candidate) => candidate.title === title);
  if (!place) {
    throw new Error(`No demo place has the title "${title}".`);
  }
  return place.id;
}
