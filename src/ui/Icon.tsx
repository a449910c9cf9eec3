import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import type { ModuleName } from '@/hooks/palettes';

export type IconName = keyof typeof Ionicons.glyphMap;

export const MODULE_ICONS = {
  convert: 'swap-horizontal',
  trajectory: 'navigate',
  quantify: 'water',
  dispersant: 'boat',
  settings: 'settings',
} as const satisfies Record<ModuleName, IconName>;

type Props = { name: IconName; color: string; size?: number; rotationDeg?: number };

/** A decorative icon, hidden from screen readers. Its box is fixed while the font loads. */
export function Icon({ name, color, size = 22, rotationDeg }: Props) {
  const transform = rotationDeg ? [{ rotate: `${rotationDeg}deg` }] : [];
  return (
    <View aria-hidden style={{ width: size, height: size, justifyContent: 'center', transform }}>
      <Ionicons name={name} color={color} size={size} />
    </View>
  );
}
