import { createContext, use } from 'react';

import { PALETTES, tintColor, type ModuleName, type Palette } from './palettes';

export const PaletteContext = createContext<Palette>(PALETTES.light);

/** The module whose hue is the accent. */
export const ModuleContext = createContext<ModuleName>('settings');

export type Tone = 'accent' | 'success' | 'warning' | 'danger';

export function useColors() {
  const palette = use(PaletteContext);
  return { ...palette, accent: palette.hues[use(ModuleContext)] };
}

/** Returns the colours of a prominent surface. At night it is outlined, to emit less light. */
export function useFillColors(tone: Tone) {
  const colors = useColors();
  const color = colors[tone];
  const isOutlined = colors.theme === 'night';
  return {
    surface: {
      backgroundColor: isOutlined ? tintColor(color) : color,
      borderColor: color,
      borderWidth: 1,
    },
    content: isOutlined ? color : colors.textOnFill,
  };
}
