import { useCallback, useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { EditorNotice } from '@/components/place-editor/editor-notice';
import { PlaceEditor } from '@/components/place-editor/place-editor';
import { useProfile } from '@/hooks/use-profile';
import { askChoice, askConfirmation } from '@/lib/dialog';
import {
  createEmptyDraft,
  getStoredDraft,
  hasDraftInput,
  removeStoredDraft,
  storeDraft,
  type PlaceDraft,
  type PlaceSubmission,
} from '@/lib/places/draft';
import { saveNewPlace } from '@/lib/places/saving';

function NewPlaceEditor({ ownerId }: { ownerId: string }): ReactNode {
  const { t } = useTranslation();
  const [draft, setDraft] = useState(() => getStoredDraft(ownerId) ?? createEmptyDraft());
  const [isResumed, setIsResumed] = useState(hasDraftInput(draft));

  useEffect(() => {
    if (hasDraftInput(draft)) storeDraft(ownerId, draft);
    else removeStoredDraft(ownerId);
  }, [draft, ownerId]);

  const changeDraft = useCallback((changes: Partial<PlaceDraft>) => {
    if (changes.step) setIsResumed(false);
    setDraft((current) => ({ ...current, ...changes }));
  }, []);

  async function saveDraft(submission: PlaceSubmission): Promise<string | null> {
    setIsResumed(false);
    const placeId = await saveNewPlace(ownerId, submission);
    if (placeId) removeStoredDraft(ownerId);
    return placeId;
  }

  async function startOver(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('contribute.draft.startOverTitle'),
      message: t('contribute.draft.startOverMessage'),
      confirmLabel: t('contribute.draft.startOver'),
      isDestructive: true,
    });
    if (isConfirmed) changeDraft(createEmptyDraft());
  }

  async function confirmLeaving(): Promise<boolean> {
    const answer = await askChoice({
      title: t('contribute.draft.leaveTitle'),
      message: t('contribute.draft.leaveMessage'),
      choices: [
        { value: 'keep', label: t('contribute.draft.keep') },
        { value: 'discard', label: t('contribute.discard'), variant: 'secondary' },
      ],
    });
    if (answer === 'discard') removeStoredDraft(ownerId);
    return answer !== null;
  }

  return (
    <PlaceEditor
      subject="new"
      draft={draft}
      hasUnsavedInput={hasDraftInput(draft)}
      notice={
        isResumed && (
          <EditorNotice
            text={t('contribute.draft.resumed')}
            action={{ label: t('contribute.draft.startOver'), onPress: startOver }}
          />
        )
      }
      onChange={changeDraft}
      onSave={saveDraft}
      confirmLeaving={confirmLeaving}
    />
  );
}

/** The form outlives an expired session. If another account signs in, it gets its own. */
export function AddPlaceScreen(): ReactNode {
  const memberId = useProfile()?.id;
  const [ownerId, setOwnerId] = useState(memberId);
  if (memberId && memberId !== ownerId) setOwnerId(memberId);
  return ownerId && <NewPlaceEditor key={ownerId} ownerId={ownerId} />;
}
