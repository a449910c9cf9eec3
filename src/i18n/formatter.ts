import { getCompassPoint } from '@/measure/direction';
import {
  formatDecimal,
  formatSignificant,
  type Precision,
  type Separators,
} from '@/measure/formatNumber';
import {
  formatPosition,
  formatSignedPosition,
  type Position,
  type PositionFormat,
} from '@/measure/position';
import {
  getStoredUnit,
  getSystemUnit,
  selectPrecision,
  type Quantity,
  type UnitSystem,
} from '@/measure/quantities';
import type { Range } from '@/measure/range';
import { convertUnit, type UnitId } from '@/measure/units';

import { createTimeFormats } from './timeFormats';
import { getTranslator, TRANSLATIONS, type Language } from './translate';

const SEPARATORS: Record<Language, Separators> = {
  en: { decimal: '.', group: ',' },
  fr: { decimal: ',', group: '\u202f' },
};

/** Creates the translator and all display formats for one language and unit system. */
export function createFormatter(language: Language, unitSystem: UnitSystem) {
  const t = getTranslator(language);
  const separators = SEPARATORS[language];
  const { units } = TRANSLATIONS[language];

  const formatNumber = (value: number, precision: Precision) =>
    formatDecimal(value, precision, separators);
  const getUnitSymbol = (unit: UnitId) => units[unit].symbol;

  const formatCompassPoint = (degrees: number) =>
    getCompassPoint(degrees).replaceAll('W', t('direction.westLetter'));

  /** Converts `storedValue` to the unit system, and returns its text and its unit apart. */
  function formatAmount(quantity: Quantity, storedValue: number) {
    const unit = getSystemUnit(quantity, unitSystem);
    const value = convertUnit(storedValue, getStoredUnit(quantity), unit);
    return { value: formatNumber(value, selectPrecision(value, unit)), unit: getUnitSymbol(unit) };
  }

  return {
    t,
    language,
    decimalMark: separators.decimal,
    ...createTimeFormats(t),
    formatNumber,
    formatAmount,
    getUnitSymbol,
    getUnitName: (unit: UnitId) => units[unit].name,

    formatQuantity(quantity: Quantity, storedValue: number): string {
      const { value, unit } = formatAmount(quantity, storedValue);
      return `${value}\u00a0${unit}`;
    },

    /** `Volume (m³)`, for the header of a column of amounts. */
    appendUnit: (label: string, quantity: Quantity) =>
      `${label} (${getUnitSymbol(getSystemUnit(quantity, unitSystem))})`,

    formatRange(quantity: Quantity, { min, max, isOpenEnded }: Range) {
      const low = formatAmount(quantity, min);
      const high = formatAmount(quantity, max).value;
      if (low.value === high) return { ...low, value: isOpenEnded ? `≥\u00a0${high}` : high };
      return {
        ...low,
        value: isOpenEnded ? `${low.value}\u00a0– ≥\u00a0${high}` : `${low.value}–${high}`,
      };
    },

    formatSignificant: (value: number, digitCount: number) =>
      formatSignificant(value, digitCount, separators),
    formatPercent: (pct: number, decimals = 1) =>
      t('common.percent', { value: formatNumber(pct, { decimals, significant: 1 }) }),
    formatHours: (hours: number) => `${formatNumber(hours, { decimals: 2 })}\u00a0h`,
    formatRatio: (denominator: number) => `1:${formatNumber(denominator, { decimals: 2 })}`,
    formatCompassPoint,
    /** `from SW`. French elides the article before E and O. */
    formatFlowDirection(degrees: number, sense: 'from' | 'toward'): string {
      const point = formatCompassPoint(degrees);
      return t(/^[EO]/.test(point) ? `direction.${sense}_vowel` : `direction.${sense}`, { point });
    },
    formatPosition: (position: Position, format: PositionFormat) =>
      formatPosition(position, format, separators.decimal),
    formatSignedPosition: (position: Position) =>
      formatSignedPosition(position, separators.decimal),
  };
}

export type Formatter = ReturnType<typeof createFormatter>;
