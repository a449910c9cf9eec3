import { FlatList, StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';

import { AppText } from './AppText';
import { Button } from './Button';
import type { OpenDialog } from './dialog';
import { Hairline } from './Group';
import { CARD_PADDING, layout } from './layout';
import { OptionRow } from './OptionRow';
import { Touchable } from './Touchable';

/** Stays outside the scrolling content, so that a long message cannot hide it. */
export function DialogButtons({ dialog: { options, close } }: { dialog: OpenDialog }) {
  const buttons = options.map(({ label, testID, isDestructive }, index) => (
    <Button
      key={testID}
      label={label}
      testID={testID}
      tone={isDestructive ? 'danger' : 'accent'}
      variant={index === 0 ? 'filled' : 'tinted'}
      isLarge
      onPress={() => close(index)}
    />
  ));
  return <View style={styles.buttons}>{buttons}</View>;
}

function GridOptions({ options, close }: OpenDialog) {
  const colors = useColors();
  return (
    <View style={styles.grid}>
      {options.map(({ label, detail, testID, isSelected }, index) => (
        <Touchable
          key={testID}
          role="radio"
          aria-checked={isSelected}
          testID={testID}
          onPress={() => close(index)}
          style={[
            layout.target,
            styles.gridCell,
            {
              backgroundColor: colors.inset,
              borderColor: isSelected ? colors.accent : colors.inset,
            },
          ]}
        >
          <AppText variant="button" maxFontSizeMultiplier={1.3}>
            {label}
          </AppText>
          <AppText variant="caption" maxFontSizeMultiplier={1.3}>
            {detail}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

/** The scrolling content of the dialog. A list is virtualized: it may hold every saved record. */
export function DialogOptions({ dialog }: { dialog: OpenDialog }) {
  const { title, message, options, close, layout: optionLayout } = dialog;
  return (
    <FlatList
      style={styles.list}
      data={optionLayout === 'list' ? options : []}
      keyExtractor={({ testID }) => testID}
      renderItem={({ item, index }) => <OptionRow {...item} onPress={() => close(index)} />}
      ItemSeparatorComponent={Hairline}
      ListHeaderComponent={
        <View style={styles.header}>
          <AppText role="heading" aria-level={2} variant="headline">
            {title}
          </AppText>
          {!!message && (
            <AppText testID="dialog.message" tone="textMuted" style={styles.message}>
              {message}
            </AppText>
          )}
          {optionLayout === 'grid' && <GridOptions {...dialog} />}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0 },
  header: { gap: 10, paddingHorizontal: CARD_PADDING, paddingTop: CARD_PADDING, paddingBottom: 6 },
  message: { marginBottom: 6 },
  buttons: { gap: 10, paddingHorizontal: CARD_PADDING, paddingVertical: 6 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
  gridCell: { flexGrow: 1, flexBasis: '21%', paddingVertical: 6, borderRadius: 12, borderWidth: 2 },
});
