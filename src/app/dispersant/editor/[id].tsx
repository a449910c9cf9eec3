import { useMemo } from 'react';

import { DispersantEditor } from '@/dispersant/components/DispersantEditor';
import { QUANTIFY_KIND } from '@/quantify/kind';
import { summarizeForSpraying } from '@/quantify/calculate';
import { useRecords } from '@/records/hooks/useRecords';

export default function DispersantEditorRoute() {
  const { records, isLoaded } = useRecords(QUANTIFY_KIND);
  const sources = useMemo(
    () => records.map((record) => ({ id: record.id, summary: summarizeForSpraying(record) })),
    [records],
  );
  if (!isLoaded) return null;
  return (
    <DispersantEditor
      sources={sources}
      getLinkedRecords={({ linkedQuantId }) => ({
        quantify: records.filter(({ id }) => id === linkedQuantId),
      })}
    />
  );
}
