/** Stores rows directly: no daily limit, duplicate check, coverage check or event applies. */
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { REQUIRED_CONFIRMATION_COUNT } from '@/constants/limits';
import type {
  Photo,
  PlaceDetail,
  PlaceSummary,
  Profile,
  Schemas,
  SessionGrant,
} from '@/lib/api/types';

import { buildSquare, offsetPosition, SAMPLE_PHOTO_PATH } from '../harness/places';

import { grantSession, insertUser } from './accounts';
import { requireRow } from './errors';
import { buildContent, type PlaceContent } from './place-content';
import { addConfirmation, buildPhoto, insertPlace, setRating } from './places';
import { insertReport, toReport } from './reports';
import { toPhoto, toPlaceDetail, toProfile } from './responses';
import { createStore, getCurrentTime, type Hiding, type PlaceRow, type Store } from './store';

/** The Vrijthof in Maastricht, where the first place is created. */
export const DEFAULT_POSITION = { lat: 50.8492, lon: 5.6885 };
export const DEFAULT_PASSWORD = 'correct horse';

// Further apart than the duplicate check reaches, and than pins cluster at the zoom of a first start.
const PLACE_SPACING_M = 200;
const ZONE_SIDE_M = 80;

interface Reference {
  id: string;
}

type UserOptions = Partial<Profile> & { password?: string; blockedIds?: string[] };

interface PlaceOptions extends Partial<PlaceSummary> {
  /** Null for a former member. A new user by default. */
  author?: Reference | null;
}

interface PhotoOptions extends Partial<Pick<Photo, 'hidden' | 'hiddenReason' | 'createdAt'>> {
  place: Reference;
  uploader?: Reference;
}

interface ReportOptions extends Partial<
  Pick<Schemas['Report'], 'reason' | 'note' | 'state' | 'createdAt'>
> {
  /** A place or a photo. */
  target: Reference;
  reporter?: Reference;
}

/** Returns a JPEG file that both the fake API and the server accept. */
export function readSamplePhoto(): Uint8Array<ArrayBuffer> {
  return new Uint8Array(readFileSync(SAMPLE_PHOTO_PATH));
}

function buildHiding(reason?: Schemas['ReportReason'] | null): Hiding {
  return { reason: reason ?? 'inappropriate', hiddenAt: getCurrentTime(), moderatorId: null };
}

function buildPlaceContent(options: PlaceOptions, index: number): PlaceContent {
  const { category = 'water_point', country = 'NL' } = options;
  const point = options.point ?? offsetPosition(DEFAULT_POSITION, index * PLACE_SPACING_M);
  // buildContent drops the defaults that do not apply to the category.
  const defaults = {
    title: `Place ${index + 1}`,
    polygon: buildSquare(point, ZONE_SIDE_M),
    seasonal: Boolean(options.leashPeriods?.length),
    venueType: 'cafe',
    dogsInside: true,
  } as const;
  return { ...buildContent({ ...defaults, ...options, category, point }), country };
}

function buildPlaceState({
  status,
  hiddenReason,
  confirmCount = status === 'verified' ? REQUIRED_CONFIRMATION_COUNT : 0,
  ratingSum = 0,
  ratingCount = 0,
  createdAt = getCurrentTime(),
  updatedAt = createdAt,
}: PlaceOptions): Partial<PlaceRow> {
  const isVerified = status === 'verified' || confirmCount >= REQUIRED_CONFIRMATION_COUNT;
  const hiding = status === 'hidden' ? buildHiding(hiddenReason) : null;
  return { isVerified, hiding, confirmCount, ratingSum, ratingCount, createdAt, updatedAt };
}

export class Factories {
  /** The rows, for a test to inspect or change. */
  readonly store: Store = createStore();

  createUser({ hasPassword = true, isSuspended, ...fields }: UserOptions = {}): Profile {
    const userNumber = this.store.users.size + 1;
    const user = insertUser(this.store, {
      email: `member${userNumber}@example.com`,
      displayName: `Member ${userNumber}`,
      language: 'en',
      password: hasPassword ? DEFAULT_PASSWORD : null,
      suspension: isSuspended ? { suspendedAt: getCurrentTime(), moderatorId: null } : null,
      ...fields,
    });
    return toProfile(user);
  }

  createSession(user: Reference): SessionGrant {
    return grantSession(this.store, requireRow(this.store.users.get(user.id)));
  }

  /** An unverified water point by default. Returns the place without any caller's own state. */
  createPlace({ author = this.createUser(), ...options }: PlaceOptions = {}): PlaceDetail {
    const place = insertPlace(this.store, {
      id: options.id ?? randomUUID(),
      authorId: author?.id ?? null,
      ...buildPlaceContent(options, this.store.places.size),
      ...buildPlaceState(options),
    });
    return toPlaceDetail(this.store, place, null);
  }

  createPhoto(options: PhotoOptions): Photo {
    const { place, uploader = this.createUser(), hidden, hiddenReason, ...fields } = options;
    const photo = buildPhoto({
      placeId: place.id,
      uploaderId: uploader.id,
      content: readSamplePhoto(),
      hiding: hidden ? buildHiding(hiddenReason) : null,
      ...fields,
    });
    this.store.photos.set(photo.id, photo);
    return toPhoto(this.store, photo);
  }

  createConfirmation({ place, user }: { place: Reference; user: Reference }): void {
    addConfirmation(requireRow(this.store.places.get(place.id)), user.id);
  }

  createRating({ place, user, stars }: { place: Reference; user: Reference; stars: number }): void {
    setRating(requireRow(this.store.places.get(place.id)), user.id, stars);
  }

  createReport({
    target,
    reporter = this.createUser(),
    ...fields
  }: ReportOptions): Schemas['Report'] {
    const report = insertReport(this.store, {
      targetType: this.store.photos.has(target.id) ? 'photo' : 'place',
      targetId: target.id,
      reporterId: reporter.id,
      reason: 'wrong',
      note: '',
      ...fields,
    });
    return toReport(report);
  }

  /** The geocoder finds it by its `name` or its `matchedName`. */
  createGeocodeResult(
    fields: Partial<Schemas['GeocodeResult']> & { name: string },
  ): Schemas['GeocodeResult'] {
    const result: Schemas['GeocodeResult'] = {
      matchedName: null,
      kind: 'locality',
      parent: null,
      country: 'NL',
      ...DEFAULT_POSITION,
      ...fields,
    };
    this.store.geocodeResults.push(result);
    return result;
  }
}
