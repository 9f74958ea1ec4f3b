/** Enums of the API, whose generated types have no values. Forms list them in this order. */
export const COUNTRIES = ['NL', 'BE'] as const;

/** From the most lenient to the strictest. */
export const LEASH_RULES = ['off_leash', 'leashed', 'prohibited'] as const;

export const REPORT_REASONS = ['wrong', 'closed', 'unsafe', 'inappropriate', 'other'] as const;

export const VENUE_TYPES = ['cafe', 'restaurant', 'hotel', 'other'] as const;
