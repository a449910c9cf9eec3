import { useEffect, useImperativeHandle, useState, type PropsWithChildren, type Ref } from 'react';
import { Keyboard, Platform, ScrollView, StyleSheet, View } from 'react-native';

import { createFieldNavigator, FieldNavigatorContext } from './fieldNavigator';
import { layout } from './layout';

export const GROUP_GAP = 20;

export type ScrollHandle = { scrollToOffset(y: number): void };

type Props = PropsWithChildren<{
  ref?: Ref<ScrollHandle>;
  /** Lets a hardware keyboard scroll a column that holds no control. */
  isFocusable?: boolean;
}>;

/** A scrolling column of groups, in which a tap reaches its target while the keyboard is open. */
export function ScrollColumn({ ref, isFocusable, children }: Props) {
  const [fieldNavigator] = useState(createFieldNavigator);
  const { scrollViewRef, contentRef } = fieldNavigator;
  useImperativeHandle(ref, () => ({
    scrollToOffset: (y) => scrollViewRef.current?.scrollTo({ y }),
  }));

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', fieldNavigator.revealFocusedInput);
    return () => subscription.remove();
  }, [fieldNavigator]);

  return (
    <ScrollView
      ref={scrollViewRef}
      tabIndex={isFocusable ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
      style={layout.fill}
      contentContainerStyle={styles.container}
    >
      <View ref={contentRef} collapsable={false} style={[layout.column, styles.content]}>
        <FieldNavigatorContext value={fieldNavigator}>{children}</FieldNavigatorContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: GROUP_GAP, paddingTop: 4, paddingBottom: 24 },
});
