import { useState, type ReactElement } from 'react';
import { get, useFormState } from 'react-hook-form';

import type { RowHandle } from '@/records/hooks/useRows';
import { LongList } from '@/ui/LongList';

type Props = {
  path: string;
  rows: RowHandle[];
  label: string;
  renderRow: (row: RowHandle) => ReactElement;
};

/** The repeated rows at `path`. A long list reveals the row just added, or the first with a problem. */
export function RowCards({ path, rows, label, renderRow }: Props) {
  const { errors } = useFormState({ name: path });
  const problemIndex = rows.findIndex((row) => get(errors, row.path) !== undefined);
  const [previous, setPrevious] = useState({ rowCount: rows.length, revealedIndex: -1 });
  const restingIndex = rows.length > previous.rowCount ? rows.length - 1 : previous.revealedIndex;
  const revealedIndex = problemIndex === -1 ? restingIndex : problemIndex;
  if (rows.length !== previous.rowCount || revealedIndex !== previous.revealedIndex) {
    setPrevious({ rowCount: rows.length, revealedIndex });
  }
  return (
    <LongList
      items={rows}
      label={label}
      testID={path}
      renderItem={renderRow}
      revealedIndex={revealedIndex}
    />
  );
}
