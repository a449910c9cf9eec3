import { planOperation, type DispersantOutcome } from '@/dispersant/calculate';
import { DISPERSANT_KIND } from '@/dispersant/kind';
import type { DispersantInput } from '@/dispersant/schema';
import type { Formatter } from '@/i18n/formatter';
import { sumValues } from '@/measure/sum';
import { RecordList } from '@/records/components/RecordList';
import type { SavedRecord } from '@/records/kind';

function summarizeRecord(
  record: SavedRecord<DispersantInput, DispersantOutcome>,
  formatter: Formatter,
) {
  const { t, formatQuantity, formatRatio, formatFullTime } = formatter;
  const { totals, vessels } = planOperation(record);
  return {
    keyResult: totals
      ? t('dispersant.amountUsed', {
          volume: formatQuantity('dispersantVolume', totals.dispersantM3),
        })
      : formatQuantity(
          'pumpRate',
          sumValues(vessels, ({ pumpLpm }) => pumpLpm),
        ),
    details: [
      formatFullTime(record.createdAt),
      [
        t('dispersant.vesselCount', { count: vessels.length }),
        formatRatio(record.dorN),
        formatQuantity('thickness', record.thicknessUm),
      ].join(' · '),
    ],
  };
}

export function DispersantList() {
  return <RecordList kind={DISPERSANT_KIND} summarizeRecord={summarizeRecord} />;
}
