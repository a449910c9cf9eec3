import { useRef, useState } from 'react';

import { useFormatter, useSettings } from '@/hooks/useSettings';
import type { Position } from '@/measure/position';
import { useBinding } from '@/records/hooks/useBinding';
import { ActionRow } from '@/ui/ActionRow';
import { CoordinateField } from '@/ui/fields/CoordinateField';
import type { Entry } from '@/ui/fields/entry';
import { PositionTextField } from '@/ui/fields/PositionTextField';
import { Rows } from '@/ui/Group';

/** The `lat` and `lon` under `prefix`, their echo in the other format, and the paste field. */
export function PositionFields({ prefix = '' }: { prefix?: string }) {
  const { t, formatPosition } = useFormatter();
  const otherFormat = useSettings().coordFormat === 'dd' ? 'dm' : 'dd';
  const lat = useBinding(`${prefix}lat`);
  const lon = useBinding(`${prefix}lon`);
  const [isPasting, setIsPasting] = useState(false);
  const replacedEntries = useRef<{ lat: Entry<number>; lon: Entry<number> } | null>(null);

  // Half-typed text can read as another position, which must not stay when the text stops parsing.
  function applyPastedPosition(position: Position | null) {
    const next = position ?? replacedEntries.current;
    replacedEntries.current =
      position && (replacedEntries.current ?? { lat: lat.entry, lon: lon.entry });
    if (!next) return;
    lat.onChange(next.lat);
    lon.onChange(next.lon);
  }

  const echo =
    typeof lat.entry === 'number' && typeof lon.entry === 'number'
      ? formatPosition({ lat: lat.entry, lon: lon.entry }, otherFormat)
      : undefined;
  return (
    <Rows>
      <CoordinateField binding={lat} axis="lat" />
      <CoordinateField binding={lon} axis="lon" hint={echo} />
      {isPasting ? (
        <PositionTextField
          testID={`${prefix}position.text`}
          autoFocus
          onChange={applyPastedPosition}
        />
      ) : (
        <ActionRow
          icon="clipboard-outline"
          label={t('position.paste')}
          testID={`${prefix}action.pastePosition`}
          onPress={() => setIsPasting(true)}
        />
      )}
    </Rows>
  );
}
