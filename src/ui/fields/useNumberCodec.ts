import { useServices } from '@/hooks/useServices';
import { useFormatter } from '@/hooks/useSettings';
import { formatEditable } from '@/measure/formatNumber';
import { parseDirection, parseHours, parseNumber, parseRatio } from '@/measure/parseNumber';

import type { Codec } from './entry';

const PARSERS = {
  decimal: parseNumber,
  hours: parseHours,
  ratio: parseRatio,
  direction: parseDirection,
};

export type NumberNotation = keyof typeof PARSERS;

export function useNumberCodec(notation: NumberNotation = 'decimal'): Codec<number> {
  const { language, decimalMark } = useFormatter();
  const { getLocale } = useServices();
  return {
    parseText(text) {
      const isCommaGrouping =
        text.includes(',') && language === 'en' && getLocale().decimalMark === '.';
      return PARSERS[notation](text, { isCommaGrouping });
    },
    formatValue: (value) => (notation === 'ratio' ? '1:' : '') + formatEditable(value, decimalMark),
  };
}
