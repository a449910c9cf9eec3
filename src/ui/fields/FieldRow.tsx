import type { ComponentProps, PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText } from '@/ui/AppText';
import { layout } from '@/ui/layout';

import { FieldError } from './FieldError';

export type FieldLabelProps = {
  label: string;
  /** The input's name for screen readers, if `label` relies on its surroundings. */
  accessibleName?: string;
  /** Shown before the label. */
  leading?: ReactNode;
  /** Shown under the label. */
  detail?: ReactNode;
  /** Shown under the whole row, unless there is a problem. */
  hint?: string;
  controlWidth?: number;
};

export const DEFAULT_CONTROL_WIDTH = 160;
const MIN_LABEL_WIDTH = 88;

/** The mean width of a character of a label, rounded up. */
export const CHARACTER_WIDTH = 8;

/** Returns a width at which no word of `label` is broken. */
function estimateLabelWidth(label: string): number {
  return Math.max(
    MIN_LABEL_WIDTH,
    ...label.split(' ').map((word) => word.length * CHARACTER_WIDTH),
  );
}

/** A label and its control on one line, or on two where they do not fit. */
export function FieldRow({
  label,
  leading,
  detail,
  hint,
  controlWidth = DEFAULT_CONTROL_WIDTH,
  problem,
  unitSymbol,
  testID,
  children,
}: PropsWithChildren<FieldLabelProps & ComponentProps<typeof FieldError>>) {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={[layout.cell, styles.field]}>
      <View style={[layout.spreadRow, styles.line]}>
        {leading}
        <View style={[styles.label, { flexBasis: estimateLabelWidth(label) * fontScale }]}>
          <AppText>{label}</AppText>
          {typeof detail === 'string' ? <AppText variant="caption">{detail}</AppText> : detail}
        </View>
        <View style={[styles.control, { flexBasis: controlWidth * fontScale }]}>{children}</View>
      </View>
      <FieldError problem={problem} unitSymbol={unitSymbol} testID={testID} />
      {!problem && !!hint && (
        <AppText testID={`hint.${testID}`} variant="caption">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6, paddingVertical: 7 },
  line: { rowGap: 6 },
  label: { flexGrow: 1000, flexShrink: 1 },
  control: { flexGrow: 1, flexShrink: 1 },
});
