import Slider from '@react-native-community/slider';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { useFormatter, useSettings } from '@/hooks/useSettings';
import { isBeyondShore, type TrajectoryOutcome } from '@/trajectory/calculate';
import type { Fix } from '@/trajectory/drift/forecast';
import { formatRunTime } from '@/trajectory/figures';
import { AppText } from '@/ui/AppText';
import { IconButton } from '@/ui/IconButton';
import { layout, MIN_TARGET } from '@/ui/layout';

type Props = { outcome: TrajectoryOutcome; fix: Fix; onChange: (fix: Fix) => void };

/** Picks one hourly fix. The step buttons serve where a moving deck defeats a slider. */
export function TimeSlider({ outcome, fix, onChange }: Props) {
  const formatter = useFormatter();
  const { t } = formatter;
  const colors = useColors();
  const position = formatter.formatPosition(fix, useSettings().coordFormat);
  const { fixes } = outcome.forecast;
  const index = fixes.indexOf(fix);
  const lastIndex = fixes.length - 1;
  const time = formatRunTime(outcome.input, fix.elapsedH, formatter);
  const selectIndex = (nextIndex: number) => onChange(fixes[Math.round(nextIndex)] ?? fix);

  return (
    <View style={layout.cell}>
      <View style={layout.row}>
        <IconButton
          hasDisc
          icon="chevron-back"
          label={t('trajectory.slider.previous')}
          testID="action.previousHour"
          isDisabled={index === 0}
          onPress={() => selectIndex(index - 1)}
        />
        <Slider
          accessibilityLabel={t('trajectory.slider.label')}
          aria-valuemin={0}
          aria-valuemax={lastIndex}
          aria-valuenow={index}
          aria-valuetext={time}
          testID="slider"
          value={index}
          maximumValue={lastIndex}
          step={1}
          tapToSeek
          thumbTintColor={colors.accent}
          minimumTrackTintColor={colors.accent}
          maximumTrackTintColor={colors.hairline}
          onValueChange={selectIndex}
          style={styles.slider}
        />
        <IconButton
          hasDisc
          icon="chevron-forward"
          label={t('trajectory.slider.next')}
          testID="action.nextHour"
          isDisabled={index === lastIndex}
          onPress={() => selectIndex(index + 1)}
        />
      </View>
      <AppText testID="slider.time" variant="strong" style={layout.centeredText}>
        {time}
      </AppText>
      <AppText testID="slider.position" variant="caption" selectable style={layout.centeredText}>
        {isBeyondShore(outcome, fix.elapsedH)
          ? `${position}, ${t('trajectory.beyondShore')}`
          : position}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: MIN_TARGET } });
