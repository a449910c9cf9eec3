import { DispersantEditor } from '@/dispersant/components/DispersantEditor';
import type { OilSource, OilSources } from '@/dispersant/thicknessBasis';
import { QUANTIFY_KIND } from '@/quantify/kind';
import { summarizeForSpraying } from '@/quantify/calculate';
import type { QuantifyInput } from '@/quantify/schema';
import { useRecords } from '@/records/hooks/useRecords';

function createSource(record: QuantifyInput & { id: string }): OilSource {
  return { id: record.id, summary: summarizeForSpraying(record) };
}

export default function DispersantEditorRoute() {
  const { records, isLoaded } = useRecords(QUANTIFY_KIND);
  if (!isLoaded) return null;

  const sources: OilSources = {
    listSources: () => records.map(createSource),
    findSource(sourceId) {
      const record = records.find(({ id }) => id === sourceId);
      return record && createSource(record);
    },
  };
  return (
    <DispersantEditor
      sources={sources}
      getLinkedRecords={({ linkedQuantId }) => ({
        quantify: records.filter(({ id }) => id === linkedQuantId),
      })}
    />
  );
}
