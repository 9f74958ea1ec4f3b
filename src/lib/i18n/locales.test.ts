import { en } from './locales/en';
import { fr } from './locales/fr';
import { nl } from './locales/nl';

/** Returns entries such as "map.distance {{unit". A language may spell `count` out. */
function listPlaceholders(node, path = '') {
  if (typeof node === 'string') {
    return (node.match(/{{(?!count)\w+/g) ?? []).map((placeholder) => `${path} ${placeholder}`);
  }
  return Object.entries(node).flatMap(([key, child]) => listPlaceholders(child, `${path}.${key}`));
}

it.each([
  ['Dutch', nl],
  ['French', fr],
])('leaves no placeholder of English out of %s', (_language, translations) => {
  const placeholders = listPlaceholders(translations);

  expect(listPlaceholders(en).filter((entry) => !placeholders.includes(entry))).toEqual([]);
});
