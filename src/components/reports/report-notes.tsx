import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { colors, radii, spacing } from '@/constants/theme';
import { formatElapsedTime, joinFacts } from '@/lib/i18n/format';
import type { QueuedReport, ReportGroup } from '@/lib/moderation/report-groups';

const COLLAPSED_NOTE_COUNT = 2;

function ReportNote({ report }: { report: QueuedReport }): ReactNode {
  const { t } = useTranslation();
  const { note, reporter, createdAt } = report;
  return (
    <View>
      {note !== '' && <Text>{t('moderation.queue.quotedNote', { note })}</Text>}
      <Text variant="caption">{joinFacts(reporter.displayName, formatElapsedTime(createdAt))}</Text>
    </View>
  );
}

/** The reports that have a note, or else who reported last. */
export function ReportNotes({ group }: { group: ReportGroup }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const reportsWithNote = group.filter((report) => report.note !== '');
  const reports = reportsWithNote.length > 0 ? reportsWithNote : [group[0]];
  const shownReports = isExpanded ? reports : reports.slice(0, COLLAPSED_NOTE_COUNT);

  return (
    <View style={styles.notes}>
      {shownReports.map((report) => (
        <ReportNote key={report.id} report={report} />
      ))}
      {shownReports.length < reports.length && (
        <Button
          variant="text"
          label={t('moderation.queue.showAllNotes', { count: reports.length })}
          onPress={() => setIsExpanded(true)}
          style={styles.expander}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notes: {
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  expander: { marginVertical: -spacing.sm },
});
