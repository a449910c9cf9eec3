import type { Formatter } from '@/i18n/formatter';
import { quantifyOil, type QuantifyOutcome } from '@/quantify/calculate';
import { createOilFigure, listObservationFacts } from '@/quantify/figures';
import { QUANTIFY_KIND } from '@/quantify/kind';
import type { QuantifyInput } from '@/quantify/schema';
import { RecordList } from '@/records/components/RecordList';
import type { SavedRecord } from '@/records/kind';
import { formatFigureValue } from '@/reports/figures';

function summarizeRecord(
  record: SavedRecord<QuantifyInput, QuantifyOutcome>,
  formatter: Formatter,
) {
  return {
    keyResult: record.result && formatFigureValue(createOilFigure(quantifyOil(record), formatter)),
    details: listObservationFacts(record, formatter).map(([, value]) => value),
  };
}

export function QuantifyList() {
  return <RecordList kind={QUANTIFY_KIND} summarizeRecord={summarizeRecord} />;
}
