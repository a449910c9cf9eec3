import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';

import { Button, type Action } from './Button';
import type { IconName } from './Icon';
import { layout } from './layout';

/** Pins a screen's main action within a thumb's reach, below the scrolling content. */
export function MainActionBar(props: Action & { icon?: IconName }) {
  return (
    <View style={[styles.bar, { borderColor: useColors().hairline }]}>
      <View style={[layout.column, styles.button]}>
        <Button {...props} isLarge />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: 8, borderTopWidth: StyleSheet.hairlineWidth },
  button: { maxWidth: 480 },
});
