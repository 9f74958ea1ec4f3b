/** The fake API's rows. Routes derive everything else, such as a place's status, on each read. */
import type { Language, PlaceSummary, Position, Profile, Schemas } from '@/lib/api/types';

import { createRateLimits, type RateLimits } from './rate-limits';

export interface UserRow extends Omit<Profile, 'hasPassword' | 'isSuspended'> {
  password: string | null;
  suspension: { suspendedAt: string; moderatorId: string | null } | null;
  blockedIds: string[];
}

export interface SessionRow {
  token: string;
  userId: string;
  createdAt: string;
}

export interface ChallengeRow {
  id: string;
  email: string;
  language: Language;
  code: string | null;
  linkToken: string | null;
  registration: { displayName: string; password: string } | null;
  wrongCodeCount: number;
  createdAt: string;
}

export interface Mail {
  id: string;
  to: string;
  code: string | null;
  linkToken: string | null;
}

export interface Hiding {
  reason: Schemas['ReportReason'];
  hiddenAt: string;
  moderatorId: string | null;
}

type DerivedPlaceField = 'status' | 'hiddenReason' | 'ratingAverage' | 'thumbnailMediaId';

export interface PlaceRow extends Omit<PlaceSummary, DerivedPlaceField> {
  isVerified: boolean;
  hiding: Hiding | null;
  confirmerIds: Set<string>;
  starsByUserId: Map<string, number>;
}

export interface PhotoRow {
  id: string;
  placeId: string;
  uploaderId: string;
  mediaId: string;
  width: number;
  height: number;
  content: Uint8Array<ArrayBuffer>;
  hiding: Hiding | null;
  createdAt: string;
}

export type ReportRow = Schemas['Report'] & { reporterId: string };

export type PlaceChange = Position & { id: string };

export interface Store {
  users: Map<string, UserRow>;
  /** By token. */
  sessions: Map<string, SessionRow>;
  challenges: Map<string, ChallengeRow>;
  mails: Mail[];
  usedNonces: Set<string>;
  providers: Schemas['SignInProviders'];
  places: Map<string, PlaceRow>;
  photos: Map<string, PhotoRow>;
  reports: Map<string, ReportRow>;
  geocodeResults: Schemas['GeocodeResult'][];
  limits: RateLimits;
  placeChangeListeners: Set<(change: PlaceChange) => void>;
}

export function createStore(): Store {
  return {
    users: new Map(),
    sessions: new Map(),
    challenges: new Map(),
    mails: [],
    usedNonces: new Set(),
    providers: {
      appleClientId: 'local-apple-client',
      googleIosClientId: 'local-google-client',
      googleAndroidClientId: 'local-google-client',
    },
    places: new Map(),
    photos: new Map(),
    reports: new Map(),
    geocodeResults: [],
    limits: createRateLimits(),
    placeChangeListeners: new Set(),
  };
}

export function getCurrentTime(): string {
  return new Date().toISOString();
}

export function isOlderThan(row: { createdAt: string }, durationMs: number): boolean {
  return Date.now() - Date.parse(row.createdAt) >= durationMs;
}

/** Returns the matching rows in insertion order. */
export function selectRows<Row>(table: Map<string, Row>, isMatch: (row: Row) => unknown): Row[] {
  return [...table.values()].filter(isMatch);
}

export function deleteRows<Row>(table: Map<string, Row>, isMatch: (row: Row) => boolean): void {
  for (const [key, row] of table) {
    if (isMatch(row)) table.delete(key);
  }
}
