import { z } from 'zod';

import { REPORT_REASONS } from '@/constants/enums';
import { callApi } from '@/lib/api/client';
import type { Schemas } from '@/lib/api/types';
import { i18n } from '@/lib/i18n';
import { createTextSchema, type TextRule } from '@/lib/text';
import { showSuccessToast } from '@/lib/toast';

export const NOTE_RULE: TextRule = { minLength: 0, maxLength: 500, isMultiline: true };

export const reportFormSchema = z.object({
  reason: z.enum(REPORT_REASONS),
  note: createTextSchema(NOTE_RULE),
});

export async function sendReport(body: Schemas['NewReport']): Promise<void> {
  await callApi((client) => client.POST('/reports', { body }));
  showSuccessToast(i18n.t('moderation.report.sent'));
}
