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
  const { numberSyntax, decimalMark } = useFormatter();
  return {
    parseText: (text) => PARSERS[notation](text, numberSyntax),
    formatValue: (value) => (notation === 'ratio' ? '1:' : '') + formatEditable(value, decimalMark),
  };
}
