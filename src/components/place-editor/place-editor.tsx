import { useCallback, useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ProgressLine } from '@/components/ui/progress-line';
import { Screen } from '@/components/ui/screen';
import { ScreenHeader } from '@/components/ui/screen-header';
import { Text } from '@/components/ui/text';
import { isZoneCategory } from '@/constants/categories';
import { COMPACT_FONT_SCALE } from '@/constants/theme';
import { useBackButton } from '@/hooks/use-back-button';
import { useDiscardGuard } from '@/hooks/use-discard-guard';
import { useWrite } from '@/hooks/use-write';
import { openPlace } from '@/lib/navigation';
import {
  DRAFT_STEPS,
  toSubmission,
  type PlaceDraft,
  type PlaceSubmission,
} from '@/lib/places/draft';
import { hasValidLocation } from '@/lib/places/draft-location';
import { dismissRetryToast } from '@/lib/toast';

import { CategoryStep } from './category-step';
import { DetailsStep } from './details-step';
import { PinStep } from './pin-step';
import { usePhotoAddition } from './use-photo-addition';
import { ZoneStep } from './zone-step';

interface PlaceEditorProps {
  /** 'queued' edits an entry of the upload queue, 'published' a place on the server. */
  subject: 'new' | 'queued' | 'published';
  draft: PlaceDraft;
  hasUnsavedInput: boolean;
  /** Shown below the header. */
  notice?: ReactNode;
  onChange: (changes: Partial<PlaceDraft>) => void;
  /** Resolves with the place to open, or with null to stay on the form. */
  onSave: (submission: PlaceSubmission) => Promise<string | null>;
  /** Replaces the usual question before unsaved input is lost. */
  confirmLeaving?: () => Promise<boolean>;
}

/** Adding starts at the first step, editing at the last. Going back from there leaves. */
function getPreviousStep(draft: PlaceDraft, isEditing: boolean): PlaceDraft['step'] | null {
  if (draft.step === 'location') return 'category';
  if (draft.step === 'details') return isEditing ? null : 'location';
  return isEditing && hasValidLocation(draft) ? 'details' : null;
}

function getTitleKey({ step, category }: PlaceDraft, isEditing: boolean) {
  if (step === 'location' && category) {
    return isZoneCategory(category) ? 'contribute.zone.title' : 'contribute.pin.title';
  }
  return isEditing ? 'contribute.editTitle' : 'contribute.addTitle';
}

/** The three steps that add or edit a place: category, location, details. */
export function PlaceEditor(props: PlaceEditorProps): ReactNode {
  const { subject, draft, hasUnsavedInput, notice, onChange, onSave, confirmLeaving } = props;
  const { t } = useTranslation();
  const { mutateAsync, data: savedPlaceId, isPending: isSaving } = useWrite(onSave);
  const { waitForPhotos, trackPhotoAddition } = usePhotoAddition();
  const isEditing = subject !== 'new';
  const previousStep = getPreviousStep(draft, isEditing);
  const stepNumber = DRAFT_STEPS.indexOf(draft.step) + 1;

  const returnToStep = useCallback(
    async (step: PlaceDraft['step']) => {
      // Photos that are being resized reach the draft only while the details step is mounted.
      if (waitForPhotos) await waitForPhotos();
      onChange({ step });
    },
    [onChange, waitForPhotos],
  );
  const goBack = useCallback(() => {
    if (previousStep && !isSaving) void returnToStep(previousStep);
  }, [isSaving, previousStep, returnToStep]);
  const handleBack = previousStep || isSaving ? goBack : undefined;
  useBackButton(handleBack);

  useDiscardGuard(hasUnsavedInput && !savedPlaceId, confirmLeaving, waitForPhotos);
  useEffect(() => {
    if (savedPlaceId) openPlace(savedPlaceId);
  }, [savedPlaceId]);
  // The toast's "Try again" sends the values that failed, so it goes once they change.
  useEffect(() => dismissRetryToast, [draft]);

  function renderStep(): ReactNode {
    const { step, category } = draft;
    if (step === 'category' || !category) {
      return (
        <CategoryStep
          selectedCategory={category}
          isEditing={isEditing}
          onSelect={(selected) => onChange({ category: selected, step: 'location' })}
        />
      );
    }
    if (step === 'details') {
      return (
        <DetailsStep
          {...{ draft, category, isSaving }}
          isPublished={subject === 'published'}
          isAddingPhotos={waitForPhotos !== undefined}
          onChange={(details) => onChange({ details })}
          onPhotoAdditionStart={trackPhotoAddition}
          onLocationPress={() => void returnToStep('category')}
          onSubmit={async (details) => {
            // useWrite shows the error.
            await mutateAsync(toSubmission(draft, category, details)).catch(() => undefined);
          }}
        />
      );
    }
    return isZoneCategory(category) ? (
      <ZoneStep
        {...{ draft, category }}
        onChange={(vertices) => onChange({ vertices })}
        onDone={() => onChange({ step: 'details' })}
      />
    ) : (
      <PinStep {...{ draft, category }} onDone={(point) => onChange({ point, step: 'details' })} />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t(getTitleKey(draft, isEditing))}
        leading={previousStep ? 'back' : 'close'}
        onLeadingPress={handleBack}
        hasDivider={isEditing}
        trailing={
          !isEditing && (
            <Text variant="caption" maxFontSizeMultiplier={COMPACT_FONT_SCALE}>
              {t('contribute.step', { step: stepNumber, total: DRAFT_STEPS.length })}
            </Text>
          )
        }
      />
      {!isEditing && <ProgressLine fraction={stepNumber / DRAFT_STEPS.length} />}
      {notice}
      {renderStep()}
    </Screen>
  );
}
