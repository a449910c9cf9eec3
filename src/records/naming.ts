import type { Formatter } from '@/i18n/formatter';
import { MAX_NAME_LENGTH } from '@/measure/limits';
import { normalizeText, removeAccents } from '@/measure/parsed';

import type { KindName } from './kindName';

/** The part of a name that `appendToName` keeps, which leaves room for any suffix. */
export function getNameStem(name: string): string {
  return name.slice(0, MAX_NAME_LENGTH - 12);
}

export function appendToName(name: string, suffix: string): string {
  return name === '' ? '' : `${getNameStem(name)} (${suffix})`;
}

export function createDefaultName(
  kindName: KindName,
  utc: string,
  { t, formatFullTime }: Formatter,
): string {
  return `${t(`${kindName}.recordName`)} ${formatFullTime(utc)}`;
}

function normalizeForSearch(text: string): string {
  return removeAccents(normalizeText(text)).replaceAll('’', "'").toLowerCase();
}

/** Keeps the items whose name holds every word of `query`, whatever the case and accents. */
export function filterByName<Item extends { name: string }>(items: Item[], query: string): Item[] {
  const words = normalizeForSearch(query).split(' ').filter(Boolean);
  if (words.length === 0) return items;
  return items.filter((item) => {
    const name = normalizeForSearch(item.name);
    return words.every((word) => name.includes(word));
  });
}
