import type { PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { tintColor } from '@/hooks/palettes';
import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { layout } from './layout';

type Props = PropsWithChildren<{ icon: IconName; title: string; text: string }>;

/** Says why there is nothing to show. `children` holds the action that comes next. */
export function EmptyState({ icon, title, text, children }: Props) {
  const { accent } = useColors();
  return (
    <View style={styles.container}>
      <View style={[styles.disc, { backgroundColor: tintColor(accent) }]}>
        <Icon name={icon} color={accent} size={44} />
      </View>
      <AppText role="heading" aria-level={2} variant="headline" style={layout.centeredText}>
        {title}
      </AppText>
      <AppText tone="textMuted" style={[layout.centeredText, styles.text]}>
        {text}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 10,
    paddingVertical: 32,
  },
  disc: { padding: 26, marginBottom: 8, borderRadius: 48 },
  text: { maxWidth: 288, marginBottom: 12 },
});
