import { StyleSheet } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { AppText } from '@/ui/AppText';
import type { Action } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { Touchable } from '@/ui/Touchable';

/** The unit of an InputBox, as a button that opens a picker. `label` is its accessible name. */
export function SuffixButton({ symbol, label, testID, onPress }: Action & { symbol: string }) {
  const { accent } = useColors();
  return (
    <Touchable
      aria-label={label}
      testID={testID}
      onPress={() => onPress()}
      style={[layout.target, styles.button]}
    >
      <AppText variant="captionStrong" tone="accent">
        {symbol}
      </AppText>
      <Icon name="chevron-down" color={accent} size={14} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ button: { flexDirection: 'row', gap: 2, paddingRight: 6 } });
