import { useCallback, useState } from 'react';
import { useFieldArray, useFormContext } from 'react-hook-form';

import { useFormatter } from '@/hooks/useSettings';
import { showToast } from '@/ui/toast';

const MAX_EXPANDED_ROW_COUNT = 5;

/** One of the repeated rows. Its functions are stable, so that a memoized row is not rendered again. */
export type RowHandle = {
  id: string;
  index: number;
  path: string;
  isExpanded: boolean;
  setExpanded(id: string, isExpanded: boolean): void;
  removeRow(index: number): void;
};

/** The repeated rows at `path`. Only a few are expanded at a time, which keeps typing fast. */
export function useRows(path: string, maxRowCount: number) {
  const { t } = useFormatter();
  const { getValues } = useFormContext();
  const { fields, insert, remove, update } = useFieldArray({ name: path, keyName: 'key' });
  const [choices, setChoices] = useState<Record<string, boolean>>(() =>
    fields.length > MAX_EXPANDED_ROW_COUNT
      ? Object.fromEntries(fields.map(({ key }) => [key, false]))
      : {},
  );
  const setExpanded = useCallback(
    (id: string, isExpanded: boolean) =>
      setChoices((previous) => ({ ...previous, [id]: isExpanded })),
    [],
  );

  const insertRow = useCallback(
    (index: number, row: object, focusField?: string) => {
      if (getValues(path).length < maxRowCount) {
        insert(index, row, {
          shouldFocus: !!focusField,
          focusName: `${path}.${index}.${focusField}`,
        });
      } else showToast({ tone: 'warning', text: t('editor.rowLimit', { limit: maxRowCount }) });
    },
    [insert, getValues, maxRowCount, path, t],
  );

  /** Adds `row` last, and focuses its `focusField` if one is given. */
  const appendRow = useCallback(
    (row: object, focusField?: string) => insertRow(getValues(path).length, row, focusField),
    [insertRow, getValues, path],
  );

  const removeRow = useCallback(
    (index: number) => {
      const row = getValues(`${path}.${index}`);
      remove(index);
      const action = {
        label: t('editor.undo'),
        testID: 'action.undo',
        onPress: () => insertRow(index, row),
      };
      showToast({ tone: 'accent', text: t('editor.rowRemoved'), action });
    },
    [remove, insertRow, getValues, path, t],
  );

  const rows = fields.map(({ key }, index): RowHandle => ({
    id: key,
    index,
    path: `${path}.${index}`,
    isExpanded: choices[key] ?? index >= fields.length - MAX_EXPANDED_ROW_COUNT,
    setExpanded,
    removeRow,
  }));

  return { rows, appendRow, replaceRow: update };
}
