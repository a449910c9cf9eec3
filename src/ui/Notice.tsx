import { StyleSheet, View } from 'react-native';

import { tintColor } from '@/hooks/palettes';
import { useColors, type Tone } from '@/hooks/useColors';

import { AppText } from './AppText';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';

export const TONE_ICONS: Record<Tone, IconName> = {
  accent: 'information-circle',
  success: 'checkmark-circle',
  warning: 'warning',
  danger: 'alert-circle',
};

type Props = { text: string; tone?: Tone; actions?: Action[]; testID?: string };

export function Notice({ text, tone = 'warning', actions = [], testID }: Props) {
  const colors = useColors();
  const color = colors[tone];
  return (
    <View testID={testID} style={[styles.notice, { backgroundColor: colors.card }]}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: tintColor(color) }]} />
      <Icon name={TONE_ICONS[tone]} color={color} size={20} />
      <View style={[layout.fill, styles.body]}>
        <AppText aria-live="polite" variant="caption" tone="text">
          {text}
        </AppText>
        {actions.length > 0 && (
          <View style={styles.actions}>
            {actions.map((action) => (
              <Button key={action.testID} {...action} tone={tone} variant="outlined" />
            ))}
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: 10, padding: 12, borderRadius: 12, overflow: 'hidden' },
  body: { gap: 10 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
});
