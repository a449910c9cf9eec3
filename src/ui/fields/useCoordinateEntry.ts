import { useState } from 'react';

import { useFormatter } from '@/hooks/useSettings';
import { formatEditable, roundTo } from '@/measure/formatNumber';
import { applySign, parseCoordinate } from '@/measure/parsePosition';
import { splitDegrees, type Axis } from '@/measure/position';

import { createEntry, isInvalidEntry, isSameEntry, type Binding, type Entry } from './entry';

type Texts = { degrees: string; minutes: string };

/** Joins the two inputs in an invalid entry. The parser reads it as a space. */
const PART_SEPARATOR = '\t';

function formatTexts(entry: Entry<number>, hasMinutes: boolean, decimalMark: string): Texts {
  if (entry === null) return { degrees: '', minutes: '' };
  if (isInvalidEntry(entry)) {
    const [degrees = '', minutes = ''] = hasMinutes
      ? entry.text.split(PART_SEPARATOR)
      : [entry.text.trim()];
    return { degrees, minutes };
  }
  if (!hasMinutes) {
    return { degrees: formatEditable(roundTo(Math.abs(entry), 6), decimalMark), minutes: '' };
  }
  const { degrees, minutes } = splitDegrees(entry, 3);
  return { degrees: String(degrees), minutes: formatEditable(minutes, decimalMark) };
}

/** Edits a signed coordinate as a magnitude, in one or two inputs, and a hemisphere. */
export function useCoordinateEntry(
  { entry, onChange, onBlur }: Binding<number>,
  axis: Axis,
  hasMinutes: boolean,
) {
  const { decimalMark } = useFormatter();
  const [typed, setTyped] = useState<{ texts: Texts; entry: Entry<number> } | null>(null);
  const texts =
    typed && isSameEntry(typed.entry, entry)
      ? typed.texts
      : formatTexts(entry, hasMinutes, decimalMark);

  // An empty, invalid or zero entry has no sign, so the last hemisphere is remembered.
  const [isNegative, setIsNegative] = useState(false);
  if (typeof entry === 'number' && entry !== 0 && entry < 0 !== isNegative) {
    setIsNegative(entry < 0);
  }

  function changeTexts(nextTexts: Texts) {
    const text = nextTexts.degrees + PART_SEPARATOR + nextTexts.minutes;
    const lacksDegrees = !/\d/.test(nextTexts.degrees) && nextTexts.minutes !== '';
    const parsed = lacksDegrees ? ({ error: 'notPosition' } as const) : parseCoordinate(text, axis);
    const typedSign = parsed.error ? null : parsed.value.sign;
    const sign = typedSign ?? (isNegative ? -1 : 1);
    const nextEntry = createEntry(
      text,
      parsed.error ? parsed : { value: applySign({ ...parsed.value, sign }) },
    );
    setIsNegative(sign === -1);
    setTyped({ texts: nextTexts, entry: nextEntry });
    onChange(nextEntry);
  }

  return {
    texts,
    isNegative,
    changeDegrees(degrees: string) {
      // A whole coordinate typed or pasted here replaces the minutes.
      const isWholeCoordinate = /\d\D+\d|\d\W*[a-z]/i.test(degrees);
      changeTexts({ degrees, minutes: isWholeCoordinate ? '' : texts.minutes });
    },
    changeMinutes(minutes: string) {
      changeTexts({ ...texts, minutes });
    },
    changeHemisphere(isNextNegative: boolean) {
      setIsNegative(isNextNegative);
      if (typeof entry === 'number') {
        onChange(applySign({ magnitude: Math.abs(entry), sign: isNextNegative ? -1 : 1 }));
      }
    },
    endEditing() {
      setTyped(null);
      onBlur?.();
    },
  };
}
