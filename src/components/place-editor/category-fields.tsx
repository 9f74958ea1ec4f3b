/** The questions that depend on the category. */
import type { ReactNode } from 'react';
import { useController, useWatch, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { LeashScheduleField } from '@/components/leash/leash-schedule-field';
import { ChoiceChips } from '@/components/ui/choice-chips';
import { TextField } from '@/components/ui/text-field';
import { isZoneCategory } from '@/constants/categories';
import { VENUE_TYPES } from '@/constants/enums';
import type { Category } from '@/lib/api/types';
import { SEASON_NOTE_RULE, type PlaceDetails } from '@/lib/places/details-schema';

const ZONE_FEATURES = ['isFenced', 'hasSwimmingWater', 'hasLighting'] as const;

type FeatureName = (typeof ZONE_FEATURES)[number] | 'isClosedInWinter';
type ChoiceName = FeatureName | 'venueType' | 'dogsInside' | 'seasonal';

interface FieldsProps {
  control: Control<PlaceDetails>;
}

interface ChoiceFieldProps<Name extends ChoiceName> extends FieldsProps {
  name: Name;
  options: { value: PlaceDetails[Name]; label: string }[];
}

function ChoiceField<Name extends ChoiceName>({
  control,
  name,
  options,
}: ChoiceFieldProps<Name>): ReactNode {
  const { t } = useTranslation();
  const { field, fieldState } = useController<PlaceDetails, ChoiceName>({ control, name });
  return (
    <ChoiceChips<PlaceDetails[ChoiceName]>
      label={t(`contribute.form.${name as ChoiceName}`)}
      options={options}
      value={field.value}
      error={fieldState.error?.message}
      onChange={field.onChange}
    />
  );
}

function HospitalityFields({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <ChoiceField
        control={control}
        name="venueType"
        options={VENUE_TYPES.map((value) => ({ value, label: t(`common.venueType.${value}`) }))}
      />
      <ChoiceField
        control={control}
        name="dogsInside"
        options={[
          { value: true, label: t('common.yes') },
          { value: false, label: t('contribute.form.outsideOnly') },
        ]}
      />
    </>
  );
}

function SeasonFields({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const { field: periods } = useController({ control, name: 'leashPeriods' });
  const { field: defaultRule } = useController({ control, name: 'defaultLeashRule' });
  return (
    <>
      <TextField
        control={control}
        name="seasonNote"
        label={t('contribute.form.seasonNote')}
        placeholder={t('contribute.form.seasonNotePlaceholder')}
        rule={SEASON_NOTE_RULE}
        isOptional
      />
      <LeashScheduleField
        value={{ leashPeriods: periods.value, defaultLeashRule: defaultRule.value }}
        onChange={({ leashPeriods, defaultLeashRule }) => {
          defaultRule.onChange(defaultLeashRule);
          periods.onChange(leashPeriods);
        }}
      />
    </>
  );
}

function ZoneFields({ control }: FieldsProps): ReactNode {
  const { t } = useTranslation();
  const isSeasonal = useWatch({ control, name: 'seasonal' });
  return (
    <>
      <ChoiceField
        control={control}
        name="seasonal"
        options={[
          { value: false, label: t('contribute.form.allYear') },
          { value: true, label: t('contribute.form.someSeasons') },
        ]}
      />
      {isSeasonal && <SeasonFields control={control} />}
    </>
  );
}

export function RequiredFields({
  control,
  category,
}: FieldsProps & { category: Category }): ReactNode {
  if (isZoneCategory(category)) return <ZoneFields control={control} />;
  return category === 'hospitality' && <HospitalityFields control={control} />;
}

function listFeatures(category: Category): readonly FeatureName[] {
  if (isZoneCategory(category)) return ZONE_FEATURES;
  return category === 'water_point' ? ['isClosedInWinter'] : [];
}

/** Each starts as unknown, so none needs an answer. */
export function FeatureFields({
  control,
  category,
}: FieldsProps & { category: Category }): ReactNode {
  const { t } = useTranslation();
  const options = [
    { value: true, label: t('common.yes') },
    { value: false, label: t('common.no') },
    { value: null, label: t('contribute.form.unknown') },
  ];
  return listFeatures(category).map((name) => (
    <ChoiceField key={name} control={control} name={name} options={options} />
  ));
}
