import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { useFormatter } from '@/hooks/useSettings';
import { clampNumber } from '@/measure/limits';
import type { SketchStyle } from '@/trajectory/sketch/drawing';

const FONT_SIZE = 15;

/** Larger labels would cover the track. The tiles and the table state the same facts. */
const MAX_FONT_SCALE = 1.1;

export function useSketchStyle(): SketchStyle {
  const formatter = useFormatter();
  const colors = useColors().sketch;
  const fontSize = FONT_SIZE * clampNumber(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
  return useMemo(() => ({ colors, fontSize, formatter }), [colors, fontSize, formatter]);
}
