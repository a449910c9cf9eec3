import type { Ref } from 'react';
import type { TextInput } from 'react-native';

import type { Problem } from '@/i18n/problem';
import type { Parsed, ParseError } from '@/measure/parsed';

/** Text that does not parse. It stays in the draft as typed. */
export type InvalidEntry = { text: string; error: ParseError };

/**
 * The content of a field: a value in the stored unit, null if empty, or invalid text.
 * Holding the value rather than its text is what lets a unit or the language change losslessly.
 */
export type Entry<Value> = Value | null | InvalidEntry;

/** Connects a field to the form or the state that owns its entry. */
export type Binding<Value> = {
  testID: string;
  entry: Entry<Value>;
  problem: Problem | null;
  onChange(entry: Entry<Value>): void;
  onBlur?(): void;
  inputRef?: Ref<TextInput>;
};

export type Codec<Value> = {
  parseText(text: string): Parsed<Value>;
  formatValue(value: Value): string;
};

export function isInvalidEntry(entry: unknown): entry is InvalidEntry {
  return typeof entry === 'object' && entry !== null && 'error' in entry;
}

export function createEntry<Value>(text: string, parsed: Parsed<Value>): Entry<Value> {
  if (parsed.error === undefined) return parsed.value;
  return parsed.error === 'required' ? null : { text, error: parsed.error };
}

export function formatEntry<Value>(
  entry: Entry<Value>,
  formatValue: (value: Value) => string,
): string {
  if (entry === null) return '';
  return isInvalidEntry(entry) ? entry.text : formatValue(entry);
}

export function isSameEntry<Value>(a: Entry<Value>, b: Entry<Value>): boolean {
  return isInvalidEntry(a) && isInvalidEntry(b) ? a.text === b.text : a === b;
}
