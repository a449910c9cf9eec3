import { useSettings } from '@/hooks/useSettings';
import { createQuantifyDraft } from '@/quantify/draft';
import { listEstimateLines } from '@/quantify/figures';
import { QUANTIFY_KIND } from '@/quantify/kind';
import { createQuantifyReport } from '@/quantify/report';
import { RecordEditor } from '@/records/components/RecordEditor';

import { QuantifyFields } from './QuantifyFields';
import { QuantifyResult, type SprayHandler } from './QuantifyResult';
import type { ForecastHandler } from './SlickPosition';

const EXPORTER = { createReport: createQuantifyReport, listBriefingLines: listEstimateLines };

type Props = { onPlanSpraying: SprayHandler; onForecastSlick: ForecastHandler };

export function QuantifyEditor({ onPlanSpraying, onForecastSlick }: Props) {
  const { defaultDorN, operatorName } = useSettings();
  return (
    <RecordEditor
      kind={QUANTIFY_KIND}
      exporter={EXPORTER}
      createDraft={() => createQuantifyDraft(defaultDorN, operatorName)}
      fields={<QuantifyFields onForecastSlick={onForecastSlick} />}
      renderOutcome={(outcome) => (
        <QuantifyResult outcome={outcome} onPlanSpraying={onPlanSpraying} />
      )}
    />
  );
}
