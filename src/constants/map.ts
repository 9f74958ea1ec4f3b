export const MIN_ZOOM = 5;
export const MAX_ZOOM = 19;
export const STREET_ZOOM = 16;
export const NEIGHBORHOOD_ZOOM = 15;

/** The bounding box of the Netherlands and Belgium. */
export const COVERAGE_BOUNDS = { west: 2.5, south: 49.45, east: 7.25, north: 53.6 } as const;

export const ZONE_OUTLINE = { width: 2.5, dashPattern: [8, 6], fillAlphaHex: '38' };

/** A shorter distance is within the error of GPS, so texts say "here" instead. */
export const SAME_SPOT_DISTANCE_M = 5;
