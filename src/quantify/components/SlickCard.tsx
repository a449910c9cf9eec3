import { memo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { useFormatter } from '@/hooks/useSettings';
import { formatSlickName, formatSlickSize } from '@/quantify/figures';
import { slickSchema } from '@/quantify/slick';
import { ChoiceField } from '@/records/components/CommonFields';
import { DraftNumberField, DraftQuantityField } from '@/records/components/DraftFields';
import { RowCard } from '@/records/components/RowCard';
import type { RowHandle } from '@/records/hooks/useRows';
import { Rows } from '@/ui/Group';

import { CoverageFields } from './CoverageFields';
import { SlickPosition, type ForecastHandler } from './SlickPosition';

const SIZE_MODES = ['area', 'box'] as const;

type Props = RowHandle & { isOnlySlick: boolean; onForecastSlick: ForecastHandler };

/** The fields of one slick. Those of a flight's only slick have the test ids of the whole flight. */
export const SlickCard = memo(function SlickCard({ isOnlySlick, onForecastSlick, ...row }: Props) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { getValues } = useFormContext();
  const { path } = row;
  const isBox = useWatch({ name: `${path}.sizeMode` }) === 'box';

  function summarizeSlick() {
    const { data: slick } = slickSchema.safeParse(getValues(path));
    return slick ? formatSlickSize(slick, formatter) : '';
  }

  return (
    <RowCard
      row={row}
      title={isOnlySlick ? t('quantify.slick') : formatSlickName(row.index, formatter)}
      getSummary={summarizeSlick}
      isRemovable={!isOnlySlick}
    >
      <ChoiceField
        path={`${path}.sizeMode`}
        label={t('quantify.size')}
        options={SIZE_MODES.map((value) => ({ value, label: t(`quantify.sizeModes.${value}`) }))}
      />
      {isBox ? (
        <Rows>
          <DraftQuantityField
            path={`${path}.lengthKm`}
            quantity="slickLength"
            label={t('quantify.length')}
          />
          <DraftQuantityField
            path={`${path}.widthKm`}
            quantity="slickLength"
            label={t('quantify.width')}
          />
          <DraftNumberField
            path={`${path}.oiledPct`}
            unitSymbol="%"
            label={t('quantify.oiled')}
            detail={t('quantify.oiledDetail')}
          />
        </Rows>
      ) : (
        <DraftQuantityField
          path={`${path}.areaKm2`}
          testID={isOnlySlick ? 'totalAreaKm2' : undefined}
          quantity="slickArea"
          label={t('quantify.area')}
        />
      )}
      <CoverageFields
        path={`${path}.codes`}
        testID={isOnlySlick ? 'codes' : `${path}.codes`}
        title={t(isBox ? 'quantify.coverageOfOil' : 'quantify.coverage')}
      />
      <SlickPosition path={`${path}.position`} onForecastSlick={onForecastSlick} />
    </RowCard>
  );
});
