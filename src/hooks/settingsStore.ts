import { isPlainObject } from '@/device/jsonFile';
import type { StoreDefinition } from '@/device/persistentStore';
import type { DeviceLocale } from '@/device/services';
import { LANGUAGES, selectLanguage, type Language } from '@/i18n/translate';
import { DOR_LIMITS, isWithinLimits, MAX_NAME_LENGTH, WINDAGE_LIMITS } from '@/measure/limits';
import {
  listFieldUnits,
  QUANTITY_NAMES,
  UNIT_SYSTEMS,
  type FieldUnits,
  type UnitSystem,
} from '@/measure/quantities';

export const APPEARANCES = ['automatic', 'light', 'dark', 'night'] as const;
export const COORD_FORMATS = ['dd', 'dm'] as const;

export type Settings = {
  language: Language;
  coordFormat: (typeof COORD_FORMATS)[number];
  defaultWindagePct: number;
  defaultDorN: number;
  operatorName: string;
  appearance: (typeof APPEARANCES)[number];
  unitSystem: UnitSystem;
  /** Units picked at a field, which take precedence there over `unitSystem`. */
  fieldUnits: FieldUnits;
};

export function createDefaultSettings(locale: DeviceLocale): Settings {
  return {
    language: selectLanguage(locale.languageCodes),
    coordFormat: 'dd',
    defaultWindagePct: 3,
    defaultDorN: 20,
    operatorName: '',
    appearance: 'automatic',
    unitSystem: 'metric',
    fieldUnits: {},
  };
}

const isOneOf = (value: unknown, options: readonly unknown[]) => options.includes(value);

// Settings load before the first frame, so they are checked without evaluating zod.
const VALIDATORS: Record<keyof Settings, (value: unknown) => boolean> = {
  language: (value) => isOneOf(value, LANGUAGES),
  coordFormat: (value) => isOneOf(value, COORD_FORMATS),
  defaultWindagePct: (value) => isWithinLimits(value, WINDAGE_LIMITS),
  defaultDorN: (value) => isWithinLimits(value, DOR_LIMITS),
  operatorName: (value) => typeof value === 'string' && value.length <= MAX_NAME_LENGTH,
  appearance: (value) => isOneOf(value, APPEARANCES),
  unitSystem: (value) => isOneOf(value, UNIT_SYSTEMS),
  fieldUnits: (value) =>
    isPlainObject(value) &&
    QUANTITY_NAMES.every((quantity) =>
      isOneOf(value[quantity], [undefined, ...listFieldUnits(quantity)]),
    ),
};

/** Holds only what the user has set, so that the language follows the device until then. */
export const SETTINGS_STORE: StoreDefinition<Partial<Settings>> = {
  name: 'settings',
  initialValue: {},
  async decode(data) {
    if (!isPlainObject(data)) return null;
    const entries = Object.entries(VALIDATORS)
      .filter(([key, isValid]) => isValid(data[key]))
      .map(([key]) => [key, data[key]]);
    return {
      value: Object.fromEntries(entries),
      isComplete: entries.length === Object.keys(data).length,
    };
  },
};
