import { Children, Fragment, isValidElement, type PropsWithChildren } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { CARD_PADDING, CARD_RADIUS } from './layout';

export function Hairline({ inset = CARD_PADDING }: { inset?: number }) {
  const backgroundColor = useColors().hairline;
  return <View style={{ height: StyleSheet.hairlineWidth, marginLeft: inset, backgroundColor }} />;
}

/** Puts a hairline between its children. */
export function Rows({ children }: PropsWithChildren) {
  return Children.toArray(children)
    .filter(isValidElement)
    .map((child, index) => (
      <Fragment key={child.key}>
        {index > 0 && <Hairline />}
        {child}
      </Fragment>
    ));
}

type Props = PropsWithChildren<{
  title?: string;
  footer?: string;
  /** For content that paints up to the corners. Clipping is costly, so it is off by default. */
  isClipped?: boolean;
}>;

/** A rounded card of rows. */
export function Group({ title, footer, isClipped, children }: Props) {
  const backgroundColor = useColors().card;
  const card = (
    <View style={[styles.card, isClipped && styles.clipped, { backgroundColor }]}>
      <Rows>{children}</Rows>
    </View>
  );
  if (!title && !footer) return card;
  return (
    <View style={styles.group}>
      {!!title && (
        <AppText
          role="heading"
          aria-level={2}
          variant="captionStrong"
          tone="textMuted"
          style={styles.caption}
        >
          {title}
        </AppText>
      )}
      {card}
      {!!footer && (
        <AppText variant="caption" style={styles.caption}>
          {footer}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: 6 },
  card: { borderRadius: CARD_RADIUS },
  clipped: { overflow: 'hidden' },
  caption: { paddingHorizontal: CARD_PADDING },
});
