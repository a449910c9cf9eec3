import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { useFormatter } from '@/hooks/useSettings';
import type { QuantifyOutcome } from '@/quantify/calculate';
import { formatCodeName } from '@/quantify/figures';
import { formatFigureValue } from '@/reports/figures';
import { AppText } from '@/ui/AppText';
import { Group } from '@/ui/Group';
import { layout } from '@/ui/layout';

import { CodeSample } from './CodeSample';

type ShareProps = {
  label: string;
  amount: string;
  sharePct: number;
  tone: 'accent' | 'textFaint';
  testID: string;
};

function ShareBar({ label, amount, sharePct, tone, testID }: ShareProps) {
  const colors = useColors();
  const { formatPercent } = useFormatter();
  return (
    <View>
      <AppText variant="caption">
        {`${label}  `}
        <AppText testID={testID} variant="captionStrong">
          {amount}
        </AppText>
      </AppText>
      <View style={layout.row}>
        <View style={[layout.fill, styles.bar, { backgroundColor: colors.inset }]}>
          <View style={[styles.bar, { width: `${sharePct}%`, backgroundColor: colors[tone] }]} />
        </View>
        <AppText variant="captionStrong" tone={tone} style={styles.percent}>
          {formatPercent(sharePct, 0)}
        </AppText>
      </View>
    </View>
  );
}

/** Sets each code's share of the area against its share of the volume. */
export function CodeShares({ codes }: Pick<QuantifyOutcome, 'codes'>) {
  const formatter = useFormatter();
  const { t, formatQuantity, formatRange } = formatter;
  return (
    <Group title={t('quantify.shares.title')} footer={t('quantify.shares.footer')}>
      {codes.map(({ code, areaKm2, areaSharePct, volumeM3, volumeSharePct }) => (
        <View key={code} accessible style={[layout.panel, styles.row]}>
          <CodeSample code={code} />
          <View style={[layout.fill, styles.shares]}>
            <AppText variant="strong">{formatCodeName(code, formatter)}</AppText>
            <ShareBar
              label={t('quantify.thick.area')}
              amount={formatQuantity('slickArea', areaKm2)}
              sharePct={areaSharePct}
              tone="textFaint"
              testID={`result.codes.${code - 1}.areaKm2`}
            />
            <ShareBar
              label={t('quantify.volume')}
              amount={formatFigureValue(formatRange('oilVolume', volumeM3))}
              sharePct={volumeSharePct}
              tone="accent"
              testID={`result.codes.${code - 1}.oilM3`}
            />
          </View>
        </View>
      ))}
    </Group>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 12 },
  shares: { gap: 6 },
  percent: { minWidth: 44, textAlign: 'right' },
  bar: { minWidth: 3, height: 8, borderRadius: 4 },
});
