import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { useFillColors } from '@/hooks/useColors';
import { useFormatter } from '@/hooks/useSettings';
import { AppText } from '@/ui/AppText';
import { layout } from '@/ui/layout';
import { Touchable } from '@/ui/Touchable';

type Props = {
  onPress: () => void;
  onDelete: () => void;
  /** Renders the row, whose press must go through the given handler. */
  children: (onRowPress: () => void) => ReactNode;
};

export function SwipeToDelete({ onPress, onDelete, children }: Props) {
  const { t } = useFormatter();
  const fill = useFillColors('danger');
  const swipeable = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  function requestDeletion() {
    swipeable.current?.close();
    onDelete();
  }

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
      renderRightActions={() => (
        <Touchable
          aria-hidden={!isSwiped}
          tabIndex={isSwiped ? 0 : -1}
          testID={isSwiped ? 'action.delete' : undefined}
          onPress={requestDeletion}
          style={[layout.target, styles.button, fill.surface]}
        >
          <AppText variant="button" style={{ color: fill.content }}>
            {t('common.delete')}
          </AppText>
        </Touchable>
      )}
    >
      {/* With a mouse, the end of a swipe also presses the row. */}
      {children(() => !isSwiped && onPress())}
    </Swipeable>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: 20 } });
