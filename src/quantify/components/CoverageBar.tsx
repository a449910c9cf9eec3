import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { useFormatter } from '@/hooks/useSettings';
import { getCoveragePct, sumCoverage, type TypedCoverage } from '@/quantify/coverage';
import { AppText } from '@/ui/AppText';
import { layout } from '@/ui/layout';

type Props = { path: string; testID: string; title: string };

/** Shows the coverage of each code, and the water that is left, as they are typed. */
export function CoverageBar({ path, testID, title }: Props) {
  const { t, formatPercent } = useFormatter();
  const { oil, danger, hairline } = useColors();
  const codes: TypedCoverage[] = useWatch({ name: path }) ?? [];
  const oilPct = sumCoverage(codes);
  const isExceeded = oilPct > 100;
  const fullPct = Math.max(oilPct, 100);
  return (
    <View style={layout.panel}>
      <AppText variant="strong">{title}</AppText>
      <View
        aria-hidden
        style={[
          styles.bar,
          { backgroundColor: oil.emptyBar, borderColor: isExceeded ? danger : hairline },
        ]}
      >
        {codes.map((code, index) => (
          <View
            key={index}
            style={{
              width: `${(100 * getCoveragePct(code)) / fullPct}%`,
              backgroundColor: oil.codes[index],
            }}
          />
        ))}
      </View>
      <AppText testID={testID} variant="caption" tone={isExceeded ? 'danger' : undefined}>
        {t('quantify.coverageTotal', {
          oil: formatPercent(oilPct, 2),
          water: formatPercent(fullPct - oilPct, 2),
        })}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', height: 18, borderRadius: 9, borderWidth: 1.5, overflow: 'hidden' },
});
