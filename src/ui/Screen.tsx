import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '@/hooks/useColors';
import { useFormatter } from '@/hooks/useSettings';

import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { layout } from './layout';

type Props = PropsWithChildren<{
  title: string;
  /** Shown at the top right. */
  action?: ReactNode;
  onBack?: () => void;
  /** Whether the content spreads into two columns on a wide screen. */
  isSplit?: boolean;
}>;

/** The frame of every screen: header, safe area, and room for the keyboard. */
export function Screen({ title, action, onBack, isSplit, children }: Props) {
  const { t } = useFormatter();
  const { top, left, right } = useSafeAreaInsets();
  const frame = {
    backgroundColor: useColors().page,
    paddingTop: top,
    paddingLeft: left,
    paddingRight: right,
  };
  return (
    // Android in edge-to-edge mode does not resize the window, so both systems need padding.
    <KeyboardAvoidingView behavior="padding" style={[layout.fill, frame]}>
      <View
        style={[
          layout.column,
          styles.header,
          isSplit && styles.splitHeader,
          onBack && styles.backHeader,
        ]}
      >
        {onBack && (
          <IconButton
            icon="chevron-back"
            label={t('common.back')}
            testID="action.back"
            onPress={onBack}
          />
        )}
        <AppText
          role="heading"
          aria-level={1}
          variant={onBack ? 'headline' : 'screenTitle'}
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
          style={layout.fill}
        >
          {title}
        </AppText>
        {action}
      </View>
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 2, minHeight: 60, paddingVertical: 8 },
  splitHeader: { maxWidth: '100%' },
  backHeader: { paddingLeft: 2 },
});
