import type { Formatter } from '@/i18n/formatter';
import { sumValues } from '@/measure/sum';
import type { ImportPlan } from '@/records/transfer';

const MAX_LISTED_NAME_COUNT = 4;

export function countAdditions({ additions }: ImportPlan): number {
  return sumValues(additions, ({ records }) => records.length);
}

/** Says what `plan` adds to each list, what it keeps as a copy and what it skips. */
export function describeImport(
  { additions, copyCount, skippedCount }: ImportPlan,
  { t }: Formatter,
): string {
  const paragraphs = additions.map(({ kind, records }) => {
    const names = records.slice(0, MAX_LISTED_NAME_COUNT).map(({ name }) => name);
    if (records.length > names.length) {
      names.push(t('transfer.more', { count: records.length - names.length }));
    }
    return [`${t(`tabs.${kind.name}`)} (${records.length})`, ...names].join('\n• ');
  });
  if (copyCount > 0) paragraphs.push(t('transfer.copies', { count: copyCount }));
  if (skippedCount > 0) paragraphs.push(t('transfer.skipped', { count: skippedCount }));
  return paragraphs.join('\n\n');
}
