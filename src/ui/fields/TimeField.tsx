import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { useFormatter } from '@/hooks/useSettings';
import { parseTime } from '@/measure/parseTime';
import { formatEditableTime, getCurrentUtc } from '@/measure/time';
import { AppText } from '@/ui/AppText';
import { layout } from '@/ui/layout';
import { Touchable } from '@/ui/Touchable';

import type { Binding } from './entry';
import { EntryInput } from './EntryInput';
import { FieldRow } from './FieldRow';

/** The card width at which a whole time just fits beside its button, at the default text size. */
const MIN_CARD_WIDTH = 260;

type Props = {
  binding: Binding<string>;
  label: string;
  /** Supplies the date of a bare time of day typed in the empty field. Defaults to today. */
  defaultDateUtc?: string;
};

/** A UTC time, with the local time echoed below. */
export function TimeField({ binding, label, defaultDateUtc }: Props) {
  const { t, language, formatLocalTime } = useFormatter();
  const { cardWidth } = useLayout();
  const { entry, testID } = binding;
  const utc = typeof entry === 'string' ? entry : null;

  // A bare time of day keeps the date that the field showed when it took focus.
  const [shownUtc, setShownUtc] = useState(utc);
  const parseText = (text: string) =>
    parseTime(text, {
      isDayFirst: language === 'fr',
      referenceUtc: shownUtc ?? defaultDateUtc ?? getCurrentUtc(),
    });

  return (
    <FieldRow
      label={label}
      hint={utc ? t('time.local', { time: formatLocalTime(utc) }) : undefined}
      controlWidth={300}
      testID={testID}
      problem={binding.problem}
    >
      <EntryInput
        aria-label={label}
        keyboardType="numbers-and-punctuation"
        maxFontSizeMultiplier={Math.max(cardWidth / MIN_CARD_WIDTH, 1)}
        placeholder={t('time.placeholder')}
        binding={binding}
        codec={{ parseText, formatValue: formatEditableTime }}
        onFocus={() => setShownUtc(utc ?? shownUtc)}
        suffix={
          <Touchable
            testID={`${testID}.now`}
            onPress={() => binding.onChange(getCurrentUtc())}
            style={[layout.target, styles.now]}
          >
            <AppText variant="captionStrong" tone="accent" maxFontSizeMultiplier={1}>
              {t('time.now')}
            </AppText>
          </Touchable>
        }
      />
    </FieldRow>
  );
}

const styles = StyleSheet.create({ now: { paddingHorizontal: 10 } });
