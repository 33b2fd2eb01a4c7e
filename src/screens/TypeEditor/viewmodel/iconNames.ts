import glyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import type { IconName } from '../../../components';

/** The first ones fill the quick row. */
export const SUGGESTED_ICONS: readonly IconName[] = [
  'briefcase-outline',
  'account-outline',
  'storefront-outline',
  'book-outline',
  'tag-outline',
  'palette-outline',
  'leaf-circle-outline',
  'home-outline',
  'office-building-outline',
  'account-group-outline',
  'school-outline',
  'lightbulb-outline',
  'flag-outline',
  'star-outline',
  'heart-outline',
  'movie-open-outline',
  'music-note-outline',
  'gamepad-variant-outline',
  'camera-outline',
  'silverware-fork-knife',
  'coffee-outline',
  'glass-wine',
  'cart-outline',
  'gift-outline',
  'wallet-outline',
  'receipt-text-outline',
  'package-variant-closed',
  'tshirt-crew-outline',
  'car-outline',
  'airplane',
  'bike',
  'dumbbell',
  'pill',
  'paw-outline',
  'sprout-outline',
  'wrench-outline',
  'laptop',
  'flask-outline',
  'trophy-outline',
  'email-outline',
  'folder-outline',
  'shape-outline',
];

export function getIconLabel(icon: IconName): string {
  return icon.replaceAll('-', ' ');
}

/** Each word of `text` must start a word of the name. Shorter names come first. */
export function searchIcons(text: string): readonly IconName[] {
  const words = text
    .toLowerCase()
    .split(/[\s-]+/)
    .filter(word => word !== '');
  const allIcons = Object.keys(glyphMap) as IconName[];
  if (words.length === 0) {
    const outlineIcons = allIcons.filter(icon => icon.endsWith('-outline'));
    return [...new Set([...SUGGESTED_ICONS, ...outlineIcons])];
  }
  return allIcons
    .filter(icon => words.every(word => `-${icon}`.includes(`-${word}`)))
    .sort((left, right) => left.length - right.length);
}
