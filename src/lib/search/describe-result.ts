import type { PlaceSummary } from '@/lib/api/types';
import { i18n } from '@/lib/i18n';
import { joinFacts } from '@/lib/i18n/format';
import { describeDogsInside, describePlaceKind } from '@/lib/places/describe-place';

import type { GeocodeResult } from './results';

interface ResultDescription {
  title: string;
  /** Tells namesakes apart. */
  subtitle: string;
}

export function describePlace(place: PlaceSummary): ResultDescription {
  const fact =
    place.status === 'verified'
      ? describeDogsInside(place)
      : i18n.t(`common.status.${place.status}`);
  return { title: place.title, subtitle: joinFacts(describePlaceKind(place), fact) };
}

/** Towns, streets and addresses are recognisable without a word for their kind. */
function describeKind({ kind }: GeocodeResult): string | null {
  const isObvious = kind === 'locality' || kind === 'street' || kind === 'address';
  return isObvious ? null : i18n.t(`search.kind.${kind}`);
}

/** The name that the user typed comes first: "Luik (Liège)". */
export function describeLocation(location: GeocodeResult): ResultDescription {
  const { name, matchedName, parent, country } = location;
  const area = [parent, i18n.t(`search.country.${country}`)].filter(Boolean).join(', ');
  return {
    title: matchedName ? `${matchedName} (${name})` : name,
    subtitle: joinFacts(describeKind(location), area),
  };
}
