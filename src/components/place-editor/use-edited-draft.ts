import { useCallback, useState } from 'react';

import { toDraft, type PlaceDraft, type PlaceSubmission } from '@/lib/places/draft';

interface EditedDraft {
  draft: PlaceDraft;
  hasUnsavedInput: boolean;
  onChange: (changes: Partial<PlaceDraft>) => void;
}

function serializeInput(draft: PlaceDraft): string {
  return JSON.stringify({ ...draft, step: undefined });
}

/** The PlaceEditor's state for a place that was saved before. Only the first `original` counts. */
export function useEditedDraft(original: PlaceSubmission): EditedDraft {
  const [originalDraft] = useState(() => toDraft(original));
  const [draft, setDraft] = useState(originalDraft);
  const onChange = useCallback(
    (changes: Partial<PlaceDraft>) => setDraft((current) => ({ ...current, ...changes })),
    [],
  );
  return {
    draft,
    onChange,
    hasUnsavedInput: serializeInput(draft) !== serializeInput(originalDraft),
  };
}
