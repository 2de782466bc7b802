// Matches the category, event, person and vendor names in a file to the wedding's records.

import memoize from 'lodash/memoize';
import { COMMON_EVENTS } from '../../domain/weddingSetup';
import i18n, { LANGUAGE_NAMES } from '../../i18n';
import { memoizeByCell, splitPhrases, toMatchKey } from './cellText';

const CATEGORY_SYNONYMS = {
  catering: 'food, caterer, caterers, khana, खाना, केटरिंग',
  jewellery: 'jewelry, jewelery, ज़ेवर',
  venue: 'hall, banquet',
  decor: 'decoration, decorations, decorator',
  clothes: 'clothing, outfits, kapde',
  photos: 'photo, photography, photographer',
  travel: 'transport, transportation',
  gifts: 'gift',
  makeup: 'makeup',
  rituals: 'puja, pooja, पूजा',
  other: 'others, misc, miscellaneous',
};

function listTranslations(key) {
  return Object.keys(LANGUAGE_NAMES).map((lng) => toMatchKey(i18n.t(key, { lng })));
}

// A record that still has a default name is also known by that name in the other language.
function listAliases({ entity, name, appearance }) {
  const aliasGroups = {
    category: () => [
      [
        ...listTranslations(`categories:names.${appearance}`),
        ...splitPhrases(CATEGORY_SYNONYMS[appearance] ?? appearance),
      ],
    ],
    event: () => COMMON_EVENTS.map(({ key }) => listTranslations(`onboarding:events.${key}`)),
  };
  return aliasGroups[entity]?.().find((aliases) => aliases.includes(toMatchKey(name))) ?? [];
}

function indexByName(records) {
  return new Map([
    ...records.flatMap((record) => listAliases(record).map((alias) => [alias, record])),
    ...records.map((record) => [toMatchKey(record.name), record]),
  ]);
}

/**
 * Returns `resolveName(entity, name)`: the untrashed record of that name, a shared
 * `{ entity, name }` with no id when `entity` is among `creatableEntities`, or null.
 * `unmatchedNames` collects the category and event names that resolved to null.
 */
export function createNameResolver(records, creatableEntities) {
  const getIndex = memoize((entity) => indexByName(records.listActive(entity)));
  const getKey = memoizeByCell(toMatchKey);
  const emptyKeys = ['', ...listTranslations('noEvent')];
  const unmatchedNames = { category: new Set(), event: new Set() };

  function resolveName(entity, name) {
    if (!name || emptyKeys.includes(getKey(name))) return null;
    const index = getIndex(entity);
    const key = getKey(name);
    if (!index.has(key) && creatableEntities.includes(entity)) index.set(key, { entity, name });
    if (!index.has(key)) unmatchedNames[entity]?.add(name);
    return index.get(key) ?? null;
  }

  return { resolveName, unmatchedNames };
}
