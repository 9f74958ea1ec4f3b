/** An in-memory stand-in for the server. test/contract holds both to the same behaviour. */
import type { PlaceDetail } from '@/lib/api/types';
import type { Unsubscribe } from '@/platform/types';

import { Factories } from './factories';
import { applyFault, type Fault, FaultList, type RouteName } from './faults';
import { toPlaceDetail } from './responses';
import { createApp } from './routes';
import type { Mail, PlaceChange } from './store';

export { buildSquare, offsetPosition } from '../harness/places';
export { DEFAULT_PASSWORD, DEFAULT_POSITION, readSamplePhoto } from './factories';
export type { Fault } from './faults';
export { createIdentityToken } from './routes/providers';

interface RecordedRequest {
  route: RouteName;
  path: string;
  query: Record<string, string>;
  /** Undefined unless the body is JSON. */
  body: unknown;
  /** Null for a guest or a refused token. */
  userId: string | null;
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason), { once: true });
  });
}

export class FakeApi extends Factories {
  private readonly app = createApp(this.store);
  private readonly faults = new FaultList();
  private readonly requests: RecordedRequest[] = [];

  /** Behaves like the global `fetch`: rejects when the request is dropped or aborted. */
  readonly fetch = async (input: RequestInfo | URL, init?: RequestInit): Promise<Response> => {
    const request = new Request(input, init);
    const signal = init?.signal ?? request.signal;
    signal.throwIfAborted();
    return Promise.race([this.handleRequest(request), rejectOnAbort(signal)]);
  };

  /** Returns a function that removes the fault. */
  addFault(route: RouteName, fault: Fault): () => void {
    this.checkRouteExists(route);
    return this.faults.add(route, fault);
  }

  /** Keeps the route's requests pending until the returned function is called. */
  holdRequests(route: RouteName, fault: Fault = {}): () => void {
    let resolveHold = () => {};
    const until = new Promise<void>((resolve) => (resolveHold = resolve));
    const removeFault = this.addFault(route, { ...fault, until });
    return () => {
      removeFault();
      resolveHold();
    };
  }

  clearFaults(): void {
    this.faults.clear();
  }

  /** Oldest first, those that met a fault included. */
  listRequests(route: RouteName = '*'): RecordedRequest[] {
    this.checkRouteExists(route);
    return this.requests.filter((request) => route === '*' || request.route === route);
  }

  /** The stored places, oldest first, hidden ones included. */
  listPlaces(): PlaceDetail[] {
    return [...this.store.places.values()].map((place) => toPlaceDetail(this.store, place, null));
  }

  findPlace(placeId: string): PlaceDetail | undefined {
    const place = this.store.places.get(placeId);
    return place && toPlaceDetail(this.store, place, null);
  }

  getLastMail(): Mail {
    const mail = this.store.mails.at(-1);
    if (!mail) throw new Error('The fake API has sent no mail.');
    return mail;
  }

  revokeSessions(): void {
    this.store.sessions.clear();
  }

  /** Moves the start of every session `durationMs` into the past. */
  ageSessions(durationMs: number): void {
    for (const session of this.store.sessions.values()) {
      session.createdAt = new Date(Date.parse(session.createdAt) - durationMs).toISOString();
    }
  }

  watchPlaceChanges(listener: (change: PlaceChange) => void): Unsubscribe {
    this.store.placeChangeListeners.add(listener);
    return () => this.store.placeChangeListeners.delete(listener);
  }

  /** Sends `place_changed`, which the factories do not. */
  publishPlaceChange({ id, centroid }: Pick<PlaceDetail, 'id' | 'centroid'>): void {
    for (const listener of this.store.placeChangeListeners) listener({ id, ...centroid });
  }

  private async handleRequest(request: Request): Promise<Response> {
    const { route } = await this.recordRequest(request);
    return applyFault(this.faults.take(route) ?? {}, async () => this.app.fetch(request));
  }

  private async recordRequest(request: Request): Promise<RecordedRequest> {
    const { pathname, searchParams } = new URL(request.url);
    const [matches] = this.app.router.match(request.method, pathname);
    const token = request.headers.get('Authorization')?.replace(/^Bearer /, '') ?? '';
    const isJson = request.headers.get('Content-Type') === 'application/json';
    const record: RecordedRequest = {
      route: `${request.method} ${matches[0]?.[0][1].path ?? pathname}`,
      path: pathname,
      query: Object.fromEntries(searchParams),
      body: isJson
        ? await request
            .clone()
            .json()
            .catch(() => undefined)
        : undefined,
      userId: this.store.sessions.get(token)?.userId ?? null,
    };
    this.requests.push(record);
    return record;
  }

  private checkRouteExists(route: RouteName): void {
    const routes = this.app.routes.map(({ method, path }) => `${method} ${path}`);
    if (route === '*' || routes.includes(route)) return;
    throw new Error(`Unknown route "${route}". Use "*" or one of: ${routes.join(', ')}.`);
  }
}

export function createFakeApi(): FakeApi {
  return new FakeApi();
}
