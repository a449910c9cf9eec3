import { View } from 'react-native';

import { useFormatter } from '@/hooks/useSettings';
import { AppText } from '@/ui/AppText';
import { IconButton } from '@/ui/IconButton';
import { layout } from '@/ui/layout';

type Props = {
  zoomLevel: number;
  canZoomIn: boolean;
  canZoomOut: boolean;
  onChange: (zoomLevel: number) => void;
};

/** The credit of the shoreline and the zoom buttons, which stay off the chart. */
export function ZoomBar({ zoomLevel, canZoomIn, canZoomOut, onChange }: Props) {
  const { t } = useFormatter();
  return (
    <View style={[layout.cell, layout.row]}>
      <AppText variant="caption" maxFontSizeMultiplier={1} style={layout.fill}>
        {t('trajectory.sketch.credit')}
      </AppText>
      <View style={[layout.row, { gap: 4 }]}>
        <IconButton
          hasDisc
          icon="remove"
          label={t('trajectory.sketch.zoomOut')}
          testID="action.zoomOut"
          isDisabled={!canZoomOut}
          onPress={() => onChange(zoomLevel - 1)}
        />
        <IconButton
          hasDisc
          icon="add"
          label={t('trajectory.sketch.zoomIn')}
          testID="action.zoomIn"
          isDisabled={!canZoomIn}
          onPress={() => onChange(zoomLevel + 1)}
        />
        <IconButton
          hasDisc
          icon="scan-outline"
          label={t('trajectory.sketch.zoomToFit')}
          testID="action.zoomToFit"
          onPress={() => onChange(0)}
        />
      </View>
    </View>
  );
}
