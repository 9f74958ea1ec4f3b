import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, type ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { ScreenBody } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { MAX_PHOTOS_PER_ADDITION } from '@/constants/limits';
import { colors, spacing } from '@/constants/theme';
import { useIsOnline } from '@/hooks/use-is-online';
import type { Category } from '@/lib/api/types';
import { playErrorHaptic } from '@/lib/haptics';
import {
  createDetailsFormSchema,
  DESCRIPTION_RULE,
  TITLE_RULE,
  type PlaceDetails,
} from '@/lib/places/details-schema';
import type { PlaceDraft } from '@/lib/places/draft';
import { pickPhotos } from '@/lib/uploads/add-photos';

import { FeatureFields, RequiredFields } from './category-fields';
import { LocationSummary } from './location-summary';
import { PhotoField } from './photo-field';

interface DetailsStepProps {
  draft: PlaceDraft;
  category: Category;
  /** A published place gets its photos on its sheet, and cannot be changed offline. */
  isPublished: boolean;
  isSaving: boolean;
  isAddingPhotos: boolean;
  onChange: (details: PlaceDetails) => void;
  /** `addition` resolves once the picked photos have been passed to `onChange`. */
  onPhotoAdditionStart: (addition: Promise<void>) => void;
  onLocationPress: () => void;
  onSubmit: (details: PlaceDetails) => Promise<void>;
}

export function DetailsStep(props: DetailsStepProps): ReactNode {
  const { draft, category, isPublished, isSaving, isAddingPhotos } = props;
  const { onChange, onPhotoAdditionStart, onLocationPress, onSubmit } = props;
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { control, formState, getValues, handleSubmit, subscribe } = useForm({
    resolver: zodResolver(createDetailsFormSchema(category)),
    defaultValues: draft.details,
  });
  const { field: photoIds } = useController({ control, name: 'photoIds' });
  const isBusy = isSaving || formState.isSubmitting;

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => onChange(values) }),
    [onChange, subscribe],
  );

  async function addPhotos(): Promise<void> {
    const addedIds = await pickPhotos(MAX_PHOTOS_PER_ADDITION - photoIds.value.length);
    photoIds.onChange([...getValues('photoIds'), ...addedIds]);
  }

  function submitForm(): void {
    Keyboard.dismiss();
    void handleSubmit(onSubmit, playErrorHaptic)();
  }

  const footer = (
    <>
      {Object.keys(formState.errors).length > 0 ? (
        <Text variant="caption" color={colors.error} isCentered>
          {t('contribute.form.incomplete')}
        </Text>
      ) : (
        !isOnline && (
          <Text variant="caption" isCentered>
            {t(isPublished ? 'errors.network' : 'contribute.form.offline')}
          </Text>
        )
      )}
      <Button
        label={t(isPublished ? 'contribute.edit.submit' : 'contribute.form.submit')}
        isLoading={isBusy}
        isDisabled={isAddingPhotos}
        onPress={submitForm}
      />
    </>
  );

  return (
    <ScreenBody footer={footer}>
      <View style={[styles.fields, isBusy && styles.locked]}>
        <LocationSummary category={category} vertices={draft.vertices} onPress={onLocationPress} />
        <TextField
          control={control}
          name="title"
          label={t('contribute.form.name')}
          placeholder={t(`contribute.form.namePlaceholder.${category}`)}
          rule={TITLE_RULE}
          returnKeyType="done"
        />
        <RequiredFields control={control} category={category} />
        <TextField
          control={control}
          name="description"
          label={t('contribute.form.description')}
          placeholder={t('contribute.form.descriptionPlaceholder')}
          rule={DESCRIPTION_RULE}
          isOptional
        />
        {!isPublished && (
          <PhotoField
            photoIds={photoIds.value}
            isAdding={isAddingPhotos}
            onAdd={() => onPhotoAdditionStart(addPhotos())}
            onRemove={(removedId) =>
              photoIds.onChange(photoIds.value.filter((id) => id !== removedId))
            }
          />
        )}
        <FeatureFields control={control} category={category} />
      </View>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg },
  locked: { opacity: 0.6, pointerEvents: 'none' },
});
