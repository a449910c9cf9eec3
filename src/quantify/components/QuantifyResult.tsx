import { memo } from 'react';
import { useFormContext } from 'react-hook-form';
import { View } from 'react-native';

import { useFormatter } from '@/hooks/useSettings';
import type { QuantifyOutcome } from '@/quantify/calculate';
import {
  createOilFigure,
  formatSlickName,
  listOilDetails,
  listThickFigures,
  listTotalFigures,
} from '@/quantify/figures';
import { quantifyInputSchema, type QuantifyInput } from '@/quantify/schema';
import { useEditorCommands } from '@/records/hooks/useEditorCommands';
import { Answer } from '@/ui/Answer';
import { AppText } from '@/ui/AppText';
import { FigureLines } from '@/ui/FigureLines';
import { Group } from '@/ui/Group';
import { layout } from '@/ui/layout';
import { TaskRow } from '@/ui/TaskRow';
import { Tiles } from '@/ui/Tiles';

import { CodeShares } from './CodeShares';

/** Receives a quantification once it is saved. */
export type SprayHandler = (recordId: string, input: QuantifyInput) => void;

function PlanSprayingRow({ onPlanSpraying }: { onPlanSpraying: SprayHandler }) {
  const { t } = useFormatter();
  const { getValues } = useFormContext();
  const { recordId, saveRecord } = useEditorCommands();

  async function planSpraying() {
    if (!(await saveRecord())) return;
    // Saving gives a blank name its default, so the draft is read afterwards.
    const { data: input } = quantifyInputSchema.safeParse(getValues());
    if (input) onPlanSpraying(recordId, input);
  }

  return (
    <TaskRow
      icon="boat-outline"
      label={t('quantify.planSpraying')}
      detail={t('quantify.planSprayingDetail')}
      testID="action.planSpraying"
      onPress={planSpraying}
    />
  );
}

type Props = { outcome: QuantifyOutcome; onPlanSpraying: SprayHandler };

export const QuantifyResult = memo(function QuantifyResult({ outcome, onPlanSpraying }: Props) {
  const formatter = useFormatter();
  const { t, formatRange } = formatter;
  const thickFigures = listThickFigures(outcome, formatter);
  const slickFigures = outcome.slicks.map(({ oil }, index) => ({
    id: `slicks.${index}.oilM3`,
    label: formatSlickName(index, formatter),
    ...formatRange('oilVolume', oil.volumeM3),
  }));
  return (
    <>
      <View style={layout.stack}>
        <Answer
          headline={createOilFigure(outcome, formatter)}
          details={listOilDetails(outcome, formatter)}
        />
        <Tiles figures={listTotalFigures(outcome, formatter)} />
      </View>
      <Group title={t('quantify.thick.title')} footer={t('quantify.thick.footer')}>
        <View style={layout.panel}>
          {thickFigures.length > 0 ? (
            <FigureLines figures={thickFigures} />
          ) : (
            <AppText>{t('quantify.thick.none')}</AppText>
          )}
        </View>
        <PlanSprayingRow onPlanSpraying={onPlanSpraying} />
      </Group>
      {outcome.codes.length > 0 && <CodeShares codes={outcome.codes} />}
      {slickFigures.length > 1 && (
        <Group title={t('quantify.bySlick')}>
          <View style={layout.panel}>
            <FigureLines figures={slickFigures} />
          </View>
        </Group>
      )}
    </>
  );
});
