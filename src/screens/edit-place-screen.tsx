import { useState, type ReactNode } from 'react';

import { PlaceEditor } from '@/components/place-editor/place-editor';
import { useEditedDraft } from '@/components/place-editor/use-edited-draft';
import { usePlace } from '@/hooks/use-place';
import type { PlaceSummary } from '@/lib/api/types';
import type { RootScreenProps } from '@/lib/navigation';
import { placeContentSchema } from '@/lib/places/content';
import { savePlaceChanges } from '@/lib/places/saving';

function PublishedPlaceEditor({ place }: { place: PlaceSummary }): ReactNode {
  const content = placeContentSchema.parse(place);
  const editedDraft = useEditedDraft({ id: place.id, content, photoIds: [] });
  return (
    <PlaceEditor
      subject="published"
      {...editedDraft}
      onSave={(submission) => savePlaceChanges(place, submission)}
    />
  );
}

/** Opens from the place's sheet, so the place is known. */
export function EditPlaceScreen({ route }: RootScreenProps<'EditPlace'>): ReactNode {
  const { place } = usePlace(route.params.placeId);
  // The form must stay when the place leaves the cache, as a hidden one does when a session expires.
  const [initialPlace] = useState(place);
  const editedPlace = place ?? initialPlace;
  return editedPlace && <PublishedPlaceEditor place={editedPlace} />;
}
