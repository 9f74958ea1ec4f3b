import { useEffect, useState, type ReactNode } from 'react';

import { EditorNotice } from '@/components/place-editor/editor-notice';
import { PlaceEditor } from '@/components/place-editor/place-editor';
import { useEditedDraft } from '@/components/place-editor/use-edited-draft';
import { useProfile } from '@/hooks/use-profile';
import type { RootScreenProps } from '@/lib/navigation';
import { saveNewPlace } from '@/lib/places/saving';
import { getOwnUploads } from '@/lib/uploads/store';
import { listPhotoIds, type PlaceUpload } from '@/lib/uploads/upload';
import { describeUploadReason } from '@/lib/uploads/upload-state';

function RefusedPlaceEditor({ upload }: { upload: PlaceUpload }): ReactNode {
  const { id, content, ownerId } = upload;
  const editedDraft = useEditedDraft({ id, content, photoIds: listPhotoIds(getOwnUploads(), id) });
  const reason = describeUploadReason(upload);
  return (
    <PlaceEditor
      subject="refused"
      {...editedDraft}
      notice={reason && editedDraft.draft.step === 'details' && <EditorNotice text={reason} />}
      onSave={(submission) => saveNewPlace(ownerId, submission)}
    />
  );
}

/** Edits a place that the server refused. The queue leaves such an entry alone meanwhile. */
export function EditUploadScreen({ navigation, route }: RootScreenProps<'EditUpload'>): ReactNode {
  const [upload] = useState(() => getOwnUploads().find(({ id }) => id === route.params.uploadId));
  const memberId = useProfile()?.id;
  const isForOtherAccount = memberId !== undefined && memberId !== upload?.ownerId;

  useEffect(() => {
    if (isForOtherAccount) navigation.popToTop();
  }, [isForOtherAccount, navigation]);

  return upload?.kind === 'place' && !isForOtherAccount && <RefusedPlaceEditor upload={upload} />;
}
