import type { Readable } from 'openapi-typescript-helpers';

import type { components } from './schema';

/** Every schema by name, as the client returns it. The ones in wide use have an alias below. */
export type Schemas = Readable<components['schemas']>;

export type Category = Schemas['Category'];
export type ErrorCode = Schemas['ErrorCode'];
export type Language = Schemas['Language'];
export type Member = Schemas['Member'];
export type Photo = Schemas['Photo'];
export type PlaceCluster = Schemas['PlaceCluster'];
export type PlaceDetail = Schemas['PlaceDetail'];
export type PlaceSummary = Schemas['PlaceSummary'];
export type Position = Schemas['Position'];
export type Profile = Schemas['Profile'];
export type SessionGrant = Schemas['SessionGrant'];
export type TileMetadata = Schemas['TileMetadata'];
