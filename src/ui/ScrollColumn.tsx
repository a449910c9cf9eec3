import type { ComponentProps, Ref } from 'react';
import { Platform, ScrollView, StyleSheet } from 'react-native';

import { layout } from './layout';

/** A scrolling column of groups, in which a tap reaches its target while the keyboard is open. */
export function ScrollColumn(props: ComponentProps<typeof ScrollView> & { ref?: Ref<ScrollView> }) {
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
      style={layout.fill}
      contentContainerStyle={[layout.column, styles.content]}
      {...props}
    />
  );
}

export const GROUP_GAP = 20;

const styles = StyleSheet.create({ content: { gap: GROUP_GAP, paddingTop: 4, paddingBottom: 24 } });
