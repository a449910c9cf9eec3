import { useState, useTransition } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormatter, useSettings } from '@/hooks/useSettings';
import { splitAtShore, type TrajectoryOutcome } from '@/trajectory/calculate';
import type { Fix } from '@/trajectory/drift/forecast';
import { selectEvenFixes } from '@/trajectory/drift/sampling';
import { formatRunHour, getRunUtc } from '@/trajectory/figures';
import { ActionRow } from '@/ui/ActionRow';
import { AppText } from '@/ui/AppText';
import { Group } from '@/ui/Group';
import { CARD_PADDING, layout } from '@/ui/layout';

const MAX_COLLAPSED_GAP_COUNT = 12;

/** The hourly positions. A long track shows a sample of them until it is expanded. */
export function FixTable({ outcome }: { outcome: TrajectoryOutcome }) {
  const formatter = useFormatter();
  const { t, formatShortTime, formatPosition } = formatter;
  const { coordFormat } = useSettings();
  const [isExpanded, setIsExpanded] = useState(false);
  const [isPending, startTransition] = useTransition();
  const { input, forecast } = outcome;
  const sample = selectEvenFixes(forecast, MAX_COLLAPSED_GAP_COUNT);
  const { afloat, beyond } = splitAtShore(outcome, isExpanded ? forecast.fixes : sample);

  const renderRow = (fix: Fix, isDimmed: boolean) => (
    <View key={fix.elapsedH} accessible testID="table.row" style={[layout.spreadRow, styles.row]}>
      <AppText variant="caption" tone={isDimmed ? 'textFaint' : 'textMuted'}>
        <AppText
          variant={isDimmed ? 'caption' : 'captionStrong'}
          tone={isDimmed ? 'textFaint' : 'text'}
        >
          {formatRunHour(input, fix.elapsedH, formatter)}
        </AppText>
        {`  ${formatShortTime(getRunUtc(input, fix.elapsedH))}`}
      </AppText>
      <AppText
        variant="caption"
        tone={isDimmed ? 'textFaint' : 'text'}
        style={isDimmed && styles.dimmed}
      >
        {formatPosition(fix, coordFormat)}
      </AppText>
    </View>
  );

  return (
    <Group title={`${t('trajectory.table.title')} (UTC)`}>
      {afloat.map((fix) => renderRow(fix, false))}
      {beyond.length > 0 && (
        <AppText variant="captionStrong" tone="danger" style={styles.row}>
          {t('trajectory.table.beyondTitle')}
        </AppText>
      )}
      {beyond.map((fix) => renderRow(fix, true))}
      {sample.length < forecast.fixes.length && (
        <ActionRow
          icon={isExpanded ? 'chevron-up' : 'chevron-down'}
          label={t(isExpanded ? 'trajectory.table.showFewer' : 'trajectory.table.showAll')}
          testID="action.toggleHours"
          isBusy={isPending}
          onPress={() => startTransition(() => setIsExpanded(!isExpanded))}
        />
      )}
    </Group>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: CARD_PADDING, paddingVertical: 9 },
  dimmed: { fontStyle: 'italic' },
});
