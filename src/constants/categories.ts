import Coffee from 'lucide-react-native/icons/coffee';
import Dog from 'lucide-react-native/icons/dog';
import Droplet from 'lucide-react-native/icons/droplet';
import ShoppingBag from 'lucide-react-native/icons/shopping-bag';
import ShowerHead from 'lucide-react-native/icons/shower-head';
import Umbrella from 'lucide-react-native/icons/umbrella';

export const CATEGORIES = [
  'offleash_zone',
  'dog_beach',
  'hospitality',
  'water_point',
  'wash_area',
  'shop',
] as const;

export const CATEGORY_STYLES = {
  offleash_zone: { color: '#2B7A34', tint: '#E6F3E7', icon: Dog },
  dog_beach: { color: '#0E7490', tint: '#E0F3F7', icon: Umbrella },
  hospitality: { color: '#C2410C', tint: '#FFEDE3', icon: Coffee },
  water_point: { color: '#2563EB', tint: '#E8F0FE', icon: Droplet },
  wash_area: { color: '#7C3AED', tint: '#F1EAFE', icon: ShowerHead },
  shop: { color: '#BE185D', tint: '#FCE8F1', icon: ShoppingBag },
} as const;

export function isZoneCategory(category: (typeof CATEGORIES)[number]): boolean {
  return category === 'offleash_zone' || category === 'dog_beach';
}
