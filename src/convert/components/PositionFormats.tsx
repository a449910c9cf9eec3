import { View } from 'react-native';

import { useFormatter } from '@/hooks/useSettings';
import type { Position } from '@/measure/position';
import { MISSING_VALUE } from '@/reports/figures';
import { AppText } from '@/ui/AppText';
import { Group } from '@/ui/Group';
import { layout } from '@/ui/layout';

const FORMATS = ['signed', 'dd', 'dm', 'dms'] as const;

export function PositionFormats({ position }: { position: Position | null }) {
  const { t, formatPosition, formatSignedPosition } = useFormatter();

  function formatAs(format: (typeof FORMATS)[number]): string {
    if (!position) return MISSING_VALUE;
    return format === 'signed' ? formatSignedPosition(position) : formatPosition(position, format);
  }

  return (
    <Group>
      {FORMATS.map((format) => (
        <View key={format} accessible style={layout.cell}>
          <AppText variant="caption">{t(`position.formats.${format}`)}</AppText>
          <AppText selectable testID={`convert.position.${format}`} variant="headline">
            {formatAs(format)}
          </AppText>
        </View>
      ))}
    </Group>
  );
}
