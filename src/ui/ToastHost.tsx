import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSnapshot } from 'valtio';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { layout } from './layout';
import { TONE_ICONS } from './Notice';
import { getToastDurationMs, hideToast, toastState } from './toast';

/** Below the header, where neither the keyboard nor the main action can cover it. */
const TOP_OFFSET = 64;

export function ToastHost() {
  const { current: toast } = useSnapshot(toastState);
  const colors = useColors();
  const top = useSafeAreaInsets().top + TOP_OFFSET;
  useAnnouncement(toast?.text);

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, getToastDurationMs(toast));
    return () => clearTimeout(timer);
  }, [toast]);

  function runAction() {
    hideToast();
    toast?.action?.onPress();
  }

  return (
    <View role="alert" aria-live="assertive" style={[styles.region, { top }]}>
      {toast && (
        <View
          testID="toast"
          style={[
            styles.toast,
            !toast.action && styles.passive,
            { backgroundColor: colors.card, borderColor: colors[toast.tone] },
          ]}
        >
          <View style={[layout.row, layout.shrink]}>
            <Icon name={TONE_ICONS[toast.tone]} color={colors[toast.tone]} />
            <AppText variant="strong" style={layout.shrink}>
              {toast.text}
            </AppText>
          </View>
          {toast.action && (
            <Button {...toast.action} onPress={runAction} tone={toast.tone} variant="tinted" />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  region: {
    position: 'absolute',
    left: 16,
    right: 16,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    maxWidth: '100%',
    gap: 10,
    padding: 14,
    borderRadius: 16,
    borderWidth: 1.5,
    boxShadow: '0 6px 24px #00000040',
  },
  passive: { pointerEvents: 'none' },
});
