import { zodResolver } from '@hookform/resolvers/zod';
import Ban from 'lucide-react-native/icons/ban';
import { useEffect, type ReactNode } from 'react';
import { Controller, useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ReasonField } from '@/components/reports/reason-field';
import { TargetPreview } from '@/components/reports/target-preview';
import { Button } from '@/components/ui/button';
import { OfflineBanner } from '@/components/ui/offline-banner';
import { Screen, ScreenBody } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { TextField } from '@/components/ui/text-field';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { usePlace } from '@/hooks/use-place';
import { useProfile } from '@/hooks/use-profile';
import { useWrite } from '@/hooks/use-write';
import type { Member } from '@/lib/api/types';
import { blockMember } from '@/lib/moderation/blocks';
import { buildTargetSummary } from '@/lib/moderation/describe-target';
import { confirmSanction } from '@/lib/moderation/dialogs';
import { NOTE_RULE, reportFormSchema, sendReport } from '@/lib/moderation/report-form';
import { showMap, type RootScreenProps } from '@/lib/navigation';

export function ReportScreen({ navigation, route }: RootScreenProps<'Report'>): ReactNode {
  const { t } = useTranslation();
  const { placeId, photoId } = route.params;
  const targetType = photoId ? 'photo' : 'place';
  const { detail } = usePlace(placeId);
  const preview = detail && buildTargetSummary(detail, photoId);
  const author = preview?.author;
  const profile = useProfile();

  const form = useForm({ resolver: zodResolver(reportFormSchema), defaultValues: { note: '' } });
  const [reason, note] = useWatch({ control: form.control, name: ['reason', 'note'] });
  const report = useWrite(sendReport);
  const block = useWrite(blockMember);

  useDiscardGuard(note.trim() !== '' && !report.isSuccess);
  // An effect, so that the guard is off by the time that the screen closes.
  useEffect(() => {
    if (report.isSuccess) navigation.goBack();
  }, [report.isSuccess, navigation]);

  const submitReport = form.handleSubmit((values) =>
    report.mutate({ targetType, targetId: photoId ?? placeId, ...values }),
  );

  async function handleBlock(member: Member): Promise<void> {
    if (!(await confirmSanction('block', member))) return;
    // A report that was begun can still be sent. Otherwise there is nothing left to look at.
    block.mutate(member, { onSuccess: () => !reason && !note && showMap() });
  }

  return (
    <Screen>
      <ScreenHeader title={t(`moderation.report.title.${targetType}`)} leading="close" />
      <OfflineBanner />
      <ScreenBody
        footer={
          <Button
            label={t(reason ? 'moderation.report.send' : 'moderation.report.chooseReason')}
            isDisabled={!reason}
            isLoading={report.isPending}
            onPress={submitReport}
          />
        }
      >
        {preview && <TargetPreview target={preview} />}
        <Controller
          control={form.control}
          name="reason"
          render={({ field }) => (
            <ReasonField targetType={targetType} value={field.value} onChange={field.onChange} />
          )}
        />
        <TextField
          control={form.control}
          name="note"
          label={t('moderation.report.note')}
          hint={t('moderation.report.noteHint')}
          rule={NOTE_RULE}
          isOptional
        />
        {author && author.id !== profile?.id && !block.isSuccess && (
          <Button
            variant="secondary"
            icon={Ban}
            label={t('moderation.block.action', { name: author.displayName })}
            isLoading={block.isPending}
            onPress={() => handleBlock(author)}
          />
        )}
      </ScreenBody>
    </Screen>
  );
}
