import { createDispersantDraft } from '@/dispersant/draft';
import { createLinkFields } from '@/dispersant/thicknessBasis';
import { useSettings } from '@/hooks/useSettings';
import { summarizeForSpraying } from '@/quantify/calculate';
import { QuantifyEditor } from '@/quantify/components/QuantifyEditor';
import { useEditorNavigation } from '@/records/hooks/useEditorNavigation';
import { createTrajectoryDraft } from '@/trajectory/draft';

export default function QuantifyEditorRoute() {
  const settings = useSettings();
  const { openNewEditor } = useEditorNavigation();
  return (
    <QuantifyEditor
      onPlanSpraying={(id, input) =>
        openNewEditor('dispersant', {
          ...createDispersantDraft(input.dorN),
          ...createLinkFields({ id, summary: summarizeForSpraying(input) }),
          name: input.name,
          isExercise: input.isExercise,
        })
      }
      onForecastSlick={({ name, isExercise, observedUtc }, position) =>
        openNewEditor('trajectory', {
          ...createTrajectoryDraft(settings.defaultWindagePct),
          ...position,
          name,
          isExercise,
          startUtc: observedUtc,
        })
      }
    />
  );
}
