/** Switches that delay, drop or fail the requests of a route. */
import { ApiError } from '@/lib/api/errors';
import type { ErrorCode } from '@/lib/api/types';

import { createError, getDefaultCode, toErrorResponse } from './errors';

/** A method and a path as the routes declare them, such as `POST /places/:id/confirm`, or `*`. */
export type RouteName = string;

export interface Fault {
  /** The number of requests that the fault applies to. Without it, it lasts until removed. */
  count?: number;
  /** Runs the route first, so that its writes are stored and only the response is affected. */
  afterCommit?: boolean;
  delayMs?: number;
  /** Delays the request until this promise resolves. */
  until?: Promise<void>;
  /** Closes the connection without a response. */
  drop?: boolean;
  /** `status` and `code` each imply the other. */
  status?: number;
  code?: ErrorCode;
  details?: ApiError['details'];
  retryAfterSeconds?: number;
}

export class FaultList {
  private readonly entries = new Set<{ route: RouteName; fault: Fault; usedCount: number }>();

  /** Returns a function that removes the fault. */
  add(route: RouteName, fault: Fault): () => void {
    const entry = { route, fault, usedCount: 0 };
    this.entries.add(entry);
    return () => this.entries.delete(entry);
  }

  clear(): void {
    this.entries.clear();
  }

  /** Returns the oldest fault that applies to `route`, and counts this request against it. */
  take(route: RouteName): Fault | undefined {
    const entry = [...this.entries].find((candidate) => [route, '*'].includes(candidate.route));
    if (!entry) return undefined;
    entry.usedCount += 1;
    if (entry.usedCount === entry.fault.count) this.entries.delete(entry);
    return entry.fault;
  }
}

function buildError({ status, code, details, retryAfterSeconds }: Fault): ApiError | undefined {
  const allDetails = { ...details, ...(retryAfterSeconds && { retryAfterSeconds }) };
  if (status) return new ApiError(status, code ?? getDefaultCode(status), allDetails);
  return code && createError(code, allDetails);
}

export async function applyFault(
  fault: Fault,
  runRoute: () => Promise<Response>,
): Promise<Response> {
  const committedResponse = fault.afterCommit ? await runRoute() : undefined;
  if (fault.delayMs) await new Promise((resolve) => setTimeout(resolve, fault.delayMs));
  await fault.until;
  if (fault.drop) throw new TypeError('The fake API dropped the connection.');
  const error = buildError(fault);
  return error ? toErrorResponse(error) : (committedResponse ?? runRoute());
}
