import { useState } from 'react';

import { useFormatter } from '@/hooks/useSettings';
import { MAX_PARSED_LENGTH } from '@/measure/parsed';
import { parsePosition } from '@/measure/parsePosition';
import type { Position } from '@/measure/position';

import { TextField } from './TextField';

type Props = {
  testID: string;
  autoFocus?: boolean;
  /** Called on each keystroke, with null unless the text is a position. */
  onChange: (position: Position | null) => void;
};

/** Takes a latitude and a longitude together, as a message writes them. */
export function PositionTextField({ testID, autoFocus, onChange }: Props) {
  const { t } = useFormatter();
  const [text, setText] = useState('');
  const { error } = parsePosition(text);

  function changeText(nextText: string) {
    setText(nextText);
    onChange(parsePosition(nextText).value ?? null);
  }

  const problem = error && error !== 'required' ? { key: error } : null;
  return (
    <TextField
      label={t('position.text')}
      placeholder={t('position.example')}
      autoFocus={autoFocus}
      autoCapitalize="characters"
      controlWidth={300}
      maxLength={MAX_PARSED_LENGTH}
      binding={{ testID, entry: text, problem, onChange: changeText }}
    />
  );
}
