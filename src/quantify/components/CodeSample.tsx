import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, Path, Rect } from 'react-native-svg';

import { useColors } from '@/hooks/useColors';
import type { BonnCode } from '@/quantify/codes';

const SIZE = 40;

/** The outline of a slick, around the origin. */
const SLICK_PATH = 'M-16 3C-18-6-9-9-3-11S12-17 15-9 13 2 12 7 3 15-4 14-14 10-16 3Z';

const PATCHES = [
  { cx: -7, cy: 4, rx: 6, ry: 4 },
  { cx: 7, cy: -7, rx: 5.5, ry: 3.5 },
  { cx: 5, cy: 6, rx: 3.5, ry: 2.5 },
  { cx: -4, cy: -5, rx: 3, ry: 2 },
];

/** A drawing of how oil of `code` looks on the sea. */
export const CodeSample = memo(function CodeSample({ code }: { code: BonnCode }) {
  const { water, codes, rainbow } = useColors().oil;
  const [sheen, , metallic, patch, trueColor] = codes;
  const baseColors = { 1: sheen, 2: sheen, 3: metallic, 4: metallic, 5: trueColor };
  return (
    <View aria-hidden>
      <Svg width={SIZE} height={SIZE} viewBox="-20 -20 40 40">
        <Rect x={-20} y={-20} width={40} height={40} rx={10} fill={water} />
        <Path d={SLICK_PATH} fill={baseColors[code]} fillOpacity={code === 1 ? 0.7 : 1} />
        {code === 2 &&
          rainbow.map((fill, index) => (
            <Path
              key={fill}
              d={SLICK_PATH}
              fill={fill}
              transform={`scale(${1 - index / rainbow.length})`}
            />
          ))}
        {code === 3 && (
          <Path d="M-9 3 8-8M-4 8 7 1" stroke={sheen} strokeWidth={2} strokeLinecap="round" />
        )}
        {code === 4 &&
          PATCHES.map((ellipse) => <Ellipse key={ellipse.cx} {...ellipse} fill={patch} />)}
      </Svg>
    </View>
  );
});
