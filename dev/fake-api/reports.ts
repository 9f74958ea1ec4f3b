/** Reports, and the moderators' lists. */
import { randomUUID } from 'node:crypto';

import type { Schemas } from '@/lib/api/types';

import { requireRow } from './errors';
import { findMember, getMember } from './responses';
import {
  getCurrentTime,
  type PhotoRow,
  type PlaceRow,
  type ReportRow,
  selectRows,
  type Store,
} from './store';

const FLAGGING_REASONS = ['closed', 'wrong'];
const FLAG_THRESHOLD = 3;

export function getTarget(store: Store, targetId: string): PlaceRow | PhotoRow {
  return requireRow(store.places.get(targetId) ?? store.photos.get(targetId));
}

export function getPlaceOfTarget(store: Store, targetId: string): PlaceRow {
  return requireRow(store.places.get(store.photos.get(targetId)?.placeId ?? targetId));
}

export function insertReport(
  store: Store,
  fields: Omit<ReportRow, 'id' | 'state' | 'createdAt'> & Partial<ReportRow>,
): ReportRow {
  const report: ReportRow = {
    id: randomUUID(),
    state: 'open',
    createdAt: getCurrentTime(),
    ...fields,
  };
  store.reports.set(report.id, report);
  return report;
}

export function toReport({ reporterId, ...report }: ReportRow): Schemas['Report'] {
  return report;
}

export function listOpenReports(store: Store, targetId: string): ReportRow[] {
  return selectRows(store.reports, (row) => row.state === 'open' && row.targetId === targetId);
}

function buildPreview(store: Store, targetId: string): Schemas['ModerationTarget'] {
  const photo = store.photos.get(targetId);
  const place = getPlaceOfTarget(store, targetId);
  const author = findMember(store, photo?.uploaderId ?? place.authorId);
  return {
    type: photo ? 'photo' : 'place',
    id: targetId,
    placeId: place.id,
    title: place.title,
    description: photo ? '' : place.description,
    category: place.category,
    mediaId: photo?.mediaId ?? null,
    author,
    isAuthorSuspended: Boolean(author && store.users.get(author.id)?.suspension),
  };
}

/** Newest first. */
function listQueuedReports(store: Store, targetId: string): Schemas['QueuedReport'][] {
  const reports = listOpenReports(store, targetId).reverse();
  const target = buildPreview(store, targetId);
  const flaggingCount = reports.filter(({ reason }) => FLAGGING_REASONS.includes(reason)).length;
  return reports.map((report) => ({
    ...toReport(report),
    reporter: getMember(store, report.reporterId),
    flagged: target.type === 'place' && flaggingCount >= FLAG_THRESHOLD,
    target,
  }));
}

/** Target by target: flagged targets first, then the longest waiting. */
export function listQueue(store: Store): Schemas['QueuedReport'][] {
  const openReports = selectRows(store.reports, ({ state }) => state === 'open');
  return [...new Set(openReports.map(({ targetId }) => targetId))]
    .flatMap((targetId) => listQueuedReports(store, targetId))
    .sort((first, second) => Number(second.flagged) - Number(first.flagged));
}

export function listHiddenItems(store: Store): Schemas['HiddenItem'][] {
  return [...store.places.values(), ...store.photos.values()]
    .flatMap(({ id, hiding }) => (hiding ? { id, ...hiding } : []))
    .map(({ id, moderatorId, ...hiding }) => ({
      ...hiding,
      target: buildPreview(store, id),
      hiddenBy: findMember(store, moderatorId),
    }))
    .sort((first, second) => second.hiddenAt.localeCompare(first.hiddenAt));
}

export function listSuspensions(store: Store): Schemas['Suspension'][] {
  return [...store.users.values()]
    .flatMap(({ id, suspension }) => (suspension ? { id, ...suspension } : []))
    .map(({ id, moderatorId, suspendedAt }) => ({
      member: getMember(store, id),
      suspendedAt,
      suspendedBy: findMember(store, moderatorId),
    }))
    .sort((first, second) => second.suspendedAt.localeCompare(first.suspendedAt));
}
