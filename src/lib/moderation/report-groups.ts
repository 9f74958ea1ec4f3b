import type { Schemas } from '@/lib/api/types';

export type ModerationTarget = Schemas['ModerationTarget'];
export type QueuedReport = Schemas['QueuedReport'];

/** The open reports on one place or photo, newest first. */
export type ReportGroup = [QueuedReport, ...QueuedReport[]];

/** Keeps the server's order of targets. */
export function groupByTarget(reports: QueuedReport[]): ReportGroup[] {
  const groupByTargetId = new Map<string, ReportGroup>();
  for (const report of reports) {
    const group = groupByTargetId.get(report.targetId);
    if (group) group.push(report);
    else groupByTargetId.set(report.targetId, [report]);
  }
  return [...groupByTargetId.values()];
}

/** Returns one report for each reason in `group`, the most frequent reason first. */
export function pickReportPerReason(group: ReportGroup): QueuedReport[] {
  const countReason = ({ reason }: QueuedReport) =>
    group.filter((report) => report.reason === reason).length;
  const reportByReason = new Map(group.map((report) => [report.reason, report]));
  return [...reportByReason.values()].sort((a, b) => countReason(b) - countReason(a));
}
