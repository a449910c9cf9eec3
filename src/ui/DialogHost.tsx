import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSnapshot } from 'valtio';

import { ModuleContext, useColors } from '@/hooks/useColors';
import { useLayout } from '@/hooks/useLayout';
import { useFormatter } from '@/hooks/useSettings';

import { Button } from './Button';
import { dialogState, type OpenDialog } from './dialog';
import { DialogButtons, DialogOptions } from './DialogOptions';

/** Shows the one dialog: within a thumb's reach on a phone, centred on a tablet. */
export function DialogHost() {
  // `current` is a `ref`, which a snapshot passes through unchanged.
  const dialog = useSnapshot(dialogState).current as OpenDialog | null;
  const { t } = useFormatter();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const justifyContent = useLayout().hasTwoColumns ? 'center' : 'flex-end';
  if (!dialog) return null;

  const dismiss = () => dialog.close(-1);
  const padding = { paddingTop: insets.top + 48, paddingBottom: insets.bottom + 8 };
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={dialog.title}
      onRequestClose={dismiss}
    >
      <View style={[styles.scrim, padding, { justifyContent, backgroundColor: colors.scrim }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={dismiss} style={StyleSheet.absoluteFill} />
        <View
          testID="dialog"
          style={[styles.sheet, { backgroundColor: colors.card, borderColor: colors.hairline }]}
        >
          <ModuleContext value={dialog.module}>
            <DialogOptions dialog={dialog} />
            {!dialog.layout && <DialogButtons dialog={dialog} />}
            <Button
              label={t(dialog.options.length > 0 ? 'common.cancel' : 'common.close')}
              testID="action.cancel"
              variant="plain"
              isLarge
              onPress={dismiss}
            />
          </ModuleContext>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', paddingHorizontal: 8 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 480,
    padding: 6,
    borderRadius: 24,
    borderWidth: 1,
  },
});
