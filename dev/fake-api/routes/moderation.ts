import type { Context, Hono } from 'hono';
import { z } from 'zod';

import type { Schemas } from '@/lib/api/types';

import { createError, requireRow } from '../errors';
import { requireContributor, requireModerator } from '../guards';
import { createMultilineSchema, parseBody } from '../inputs';
import { publishChange } from '../places';
import {
  getPlaceOfTarget,
  getTarget,
  insertReport,
  listHiddenItems,
  listOpenReports,
  listQueue,
  listSuspensions,
  toReport,
} from '../reports';
import { getCurrentTime, type ReportRow, type Store, type UserRow } from '../store';
import { canModerate } from '../visibility';

const newReportSchema = z.object({
  targetType: z.enum(['place', 'photo']),
  targetId: z.guid(),
  reason: z.enum(['wrong', 'closed', 'unsafe', 'inappropriate', 'other']),
  note: createMultilineSchema(500).default(''),
}) satisfies z.ZodType<Schemas['NewReport']>;

function checkReportable(store: Store, { targetType, targetId }: Schemas['NewReport']): void {
  const target = (targetType === 'place' ? store.places : store.photos).get(targetId);
  if (!target || target.hiding || getPlaceOfTarget(store, targetId).hiding) {
    throw createError('not_found');
  }
}

function closeReports(store: Store, reportId: string, state: ReportRow['state']): ReportRow {
  const report = store.reports.get(reportId);
  if (report?.state !== 'open') throw createError('not_found');
  for (const openReport of listOpenReports(store, report.targetId)) openReport.state = state;
  return report;
}

function requireSuspendableUser(store: Store, userId: string): UserRow {
  const user = requireRow(store.users.get(userId));
  if (canModerate(user)) throw createError('forbidden');
  return user;
}

function addReportRoutes(app: Hono, store: Store): void {
  app.post('/reports', async (context) => {
    const user = requireContributor(store, context);
    const fields = await parseBody(context, newReportSchema);
    checkReportable(store, fields);
    const ownReport = listOpenReports(store, fields.targetId).find(
      ({ reporterId }) => reporterId === user.id,
    );
    if (ownReport) return context.json(toReport(Object.assign(ownReport, fields)));
    store.limits.reports.charge(user.id);
    return context.json(toReport(insertReport(store, { ...fields, reporterId: user.id })), 201);
  });

  app.get('/reports', (context) => {
    requireModerator(store, context);
    return context.json({ reports: listQueue(store) });
  });

  app.post('/reports/:id/dismiss', (context) => {
    requireModerator(store, context);
    return context.json(toReport(closeReports(store, context.req.param('id'), 'dismissed')));
  });
}

function addHidingRoutes(app: Hono, store: Store): void {
  function unhideTarget(context: Context, targetId: string) {
    requireModerator(store, context);
    getTarget(store, targetId).hiding = null;
    publishChange(store, getPlaceOfTarget(store, targetId));
    return context.body(null, 204);
  }

  app.post('/reports/:id/hide', (context) => {
    const moderatorId = requireModerator(store, context).id;
    const report = closeReports(store, context.req.param('id'), 'resolved');
    const placeBeforeHiding = { ...getPlaceOfTarget(store, report.targetId) };
    const hiding = { reason: report.reason, hiddenAt: getCurrentTime(), moderatorId };
    getTarget(store, report.targetId).hiding = hiding;
    publishChange(store, placeBeforeHiding);
    return context.json(toReport(report));
  });

  app.get('/moderation/hidden', (context) => {
    requireModerator(store, context);
    return context.json({ items: listHiddenItems(store) });
  });

  app.post('/places/:id/unhide', (context) => unhideTarget(context, context.req.param('id')));
  app.post('/photos/:id/unhide', (context) => unhideTarget(context, context.req.param('id')));
}

function addSuspensionRoutes(app: Hono, store: Store): void {
  app.get('/moderation/suspensions', (context) => {
    requireModerator(store, context);
    return context.json({ suspensions: listSuspensions(store) });
  });

  app.put('/users/:id/suspension', (context) => {
    const moderatorId = requireModerator(store, context).id;
    const user = requireSuspendableUser(store, context.req.param('id'));
    user.suspension ??= { suspendedAt: getCurrentTime(), moderatorId };
    return context.body(null, 204);
  });

  app.delete('/users/:id/suspension', (context) => {
    requireModerator(store, context);
    requireSuspendableUser(store, context.req.param('id')).suspension = null;
    return context.body(null, 204);
  });
}

export function addModerationRoutes(app: Hono, store: Store): void {
  addReportRoutes(app, store);
  addHidingRoutes(app, store);
  addSuspensionRoutes(app, store);
}
