import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFillColors, type Tone } from '@/hooks/useColors';
import { formatFigureValue, type Figure } from '@/reports/figures';

import { AppText } from './AppText';
import { CARD_RADIUS } from './layout';

const MAX_DISPLAY_LENGTH = 12;

type Props = {
  /** A sentence, or the key figure. */
  headline: string | Figure;
  details?: string[];
  tone?: Tone;
};

/** The card at the head of a result. */
export function Answer({ headline, details = [], tone = 'accent' }: Props) {
  const { surface, content } = useFillColors(tone);
  const color = { color: content };
  const isSentence = typeof headline === 'string';
  useAnnouncement(isSentence ? headline : `${headline.label} ${formatFigureValue(headline)}`);

  return (
    <View role="status" aria-live="polite" testID="result.answer" style={[styles.card, surface]}>
      {isSentence ? (
        <AppText variant="headline" style={color}>
          {headline}
        </AppText>
      ) : (
        <>
          <AppText variant="strong" style={color}>
            {headline.label}
          </AppText>
          <AppText variant="headline" style={color}>
            <AppText
              testID={`result.${headline.id}`}
              variant={headline.value.length > MAX_DISPLAY_LENGTH ? 'screenTitle' : 'display'}
              style={color}
            >
              {headline.value}
            </AppText>
            {`\u00a0${headline.unit}`}
          </AppText>
        </>
      )}
      {details.map((detail, index) => (
        <AppText key={index} style={color}>
          {detail}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ card: { gap: 6, padding: 16, borderRadius: CARD_RADIUS } });
