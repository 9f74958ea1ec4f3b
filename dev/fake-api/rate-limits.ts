import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/constants/durations';

import { createError } from './errors';

/** A fixed window per subject, which starts at the subject's first hit. */
export class RateLimit {
  private readonly windows = new Map<string, { endTime: number; hitCount: number }>();

  constructor(
    private readonly name: string,
    public maxHitCount: number,
    private readonly windowMs: number,
  ) {}

  /** Answers 429 when `subject` has no hits left. */
  check(subject: string): void {
    const { endTime, hitCount } = this.getWindow(subject);
    if (hitCount < this.maxHitCount) return;
    const retryAfterSeconds = Math.ceil((endTime - Date.now()) / 1000);
    throw createError('rate_limited', { limit: this.name, retryAfterSeconds });
  }

  charge(subject: string): void {
    this.check(subject);
    const { endTime, hitCount } = this.getWindow(subject);
    this.windows.set(subject, { endTime, hitCount: hitCount + 1 });
  }

  private getWindow(subject: string) {
    const window = this.windows.get(subject);
    if (window && window.endTime > Date.now()) return window;
    return { endTime: Date.now() + this.windowMs, hitCount: 0 };
  }
}

export type RateLimits = Record<
  'places' | 'photos' | 'reports' | 'mails' | 'wrongPasswords',
  RateLimit
>;

export function createRateLimits(): RateLimits {
  return {
    places: new RateLimit('places', 20, DAY_MS),
    photos: new RateLimit('photos', 100, DAY_MS),
    reports: new RateLimit('reports', 10, DAY_MS),
    mails: new RateLimit('mails', 5, HOUR_MS),
    wrongPasswords: new RateLimit('wrong_passwords', 10, 15 * MINUTE_MS),
  };
}
