import {
  createContext,
  useCallback,
  useImperativeHandle,
  useRef,
  type PropsWithChildren,
  type Ref,
} from 'react';
import { Platform, ScrollView, StyleSheet, View } from 'react-native';

import { layout } from './layout';

export const GROUP_GAP = 20;

/** Leaves room above a revealed view for its label and for a toast. */
const REVEAL_OFFSET = 120;

/** Scrolls the enclosing column so that `view` is near its top, clear of the keyboard. */
export const RevealContext = createContext<((view: View) => void) | null>(null);

export type ScrollHandle = { scrollToOffset(y: number): void };

type Props = PropsWithChildren<{
  ref?: Ref<ScrollHandle>;
  /** Lets a hardware keyboard scroll a column that holds no control. */
  isFocusable?: boolean;
}>;

/** A scrolling column of groups, in which a tap reaches its target while the keyboard is open. */
export function ScrollColumn({ ref, isFocusable, children }: Props) {
  const scrollView = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  useImperativeHandle(ref, () => ({ scrollToOffset: (y) => scrollView.current?.scrollTo({ y }) }));

  const revealView = useCallback((view: View) => {
    if (!content.current) return;
    view.measureLayout(content.current, (_x, y) =>
      scrollView.current?.scrollTo({ y: Math.max(y - REVEAL_OFFSET, 0) }),
    );
  }, []);

  return (
    <ScrollView
      ref={scrollView}
      tabIndex={isFocusable ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode={Platform.OS === 'ios' ? 'interactive' : 'none'}
      style={layout.fill}
      contentContainerStyle={styles.container}
    >
      <View ref={content} collapsable={false} style={[layout.column, styles.content]}>
        <RevealContext value={revealView}>{children}</RevealContext>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: GROUP_GAP, paddingTop: 4, paddingBottom: 24 },
});
