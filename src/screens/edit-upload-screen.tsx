import { useEffect, useState, type ReactNode } from 'react';

import { EditorNotice } from '@/components/place-editor/editor-notice';
import { PlaceEditor } from '@/components/place-editor/place-editor';
import { useEditedDraft } from '@/components/place-editor/use-edited-draft';
import { useProfile } from '@/hooks/use-profile';
import type { RootScreenProps } from '@/lib/navigation';
import { saveNewPlace } from '@/lib/places/saving';
import { holdForEditing } from '@/lib/uploads/attempts';
import { getOwnUploads } from '@/lib/uploads/store';
import { listPhotoIds, type PlaceUpload } from '@/lib/uploads/upload';
import { describeUploadReason } from '@/lib/uploads/upload-state';

function QueuedPlaceEditor({ upload }: { upload: PlaceUpload }): ReactNode {
  const { id, content, ownerId } = upload;
  const editedDraft = useEditedDraft({ id, content, photoIds: listPhotoIds(getOwnUploads(), id) });
  const reason = describeUploadReason(upload);
  useEffect(() => holdForEditing(id), [id]);

  return (
    <PlaceEditor
      subject="queued"
      {...editedDraft}
      notice={reason && editedDraft.draft.step === 'details' && <EditorNotice text={reason} />}
      onSave={(submission) => saveNewPlace(ownerId, submission)}
    />
  );
}

/** Edits a place that is still in the upload queue. */
export function EditUploadScreen({ navigation, route }: RootScreenProps<'EditUpload'>): ReactNode {
  const [upload] = useState(() => getOwnUploads().find(({ id }) => id === route.params.uploadId));
  const memberId = useProfile()?.id;
  const isForOtherAccount = memberId !== undefined && memberId !== upload?.ownerId;

  useEffect(() => {
    if (isForOtherAccount) navigation.popToTop();
  }, [isForOtherAccount, navigation]);

  return upload?.kind === 'place' && !isForOtherAccount && <QueuedPlaceEditor upload={upload} />;
}
