import { useCallback, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItem } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { useColors } from '@/hooks/useColors';
import { useFormatter } from '@/hooks/useSettings';
import type { Formatter } from '@/i18n/formatter';
import type { RecordKind, SavedRecord } from '@/records/kind';
import { Hairline } from '@/ui/Group';
import { CARD_RADIUS, layout } from '@/ui/layout';

import { RecordRow, ROW_TEXT_INSET, type RecordSummary } from './RecordRow';

export type Summarizer<Item> = (record: Item, formatter: Formatter) => RecordSummary;

type Props<Item extends SavedRecord> = {
  kind: RecordKind;
  records: Item[];
  summarizeRecord: Summarizer<Item>;
  header: ReactElement;
};

/** A virtualized list that looks like one card. */
export function RecordRows<Item extends SavedRecord>({
  kind,
  records,
  summarizeRecord,
  header,
}: Props<Item>) {
  const formatter = useFormatter();
  const backgroundColor = useColors().card;
  const lastIndex = records.length - 1;

  const renderRow: ListRenderItem<Item> = useCallback(
    ({ item, index }) => (
      <View
        style={[
          styles.row,
          { backgroundColor },
          index === 0 && styles.firstRow,
          index === lastIndex && styles.lastRow,
        ]}
      >
        {index > 0 && <Hairline inset={ROW_TEXT_INSET} />}
        <RecordRow kind={kind} record={item} summary={summarizeRecord(item, formatter)} />
      </View>
    ),
    [kind, summarizeRecord, formatter, backgroundColor, lastIndex],
  );

  return (
    <GestureHandlerRootView>
      <FlatList
        testID="records.list"
        data={records}
        renderItem={renderRow}
        initialNumToRender={7}
        maxToRenderPerBatch={4}
        windowSize={5}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[layout.column, styles.content]}
        ListHeaderComponent={header}
        ListHeaderComponentStyle={styles.header}
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 16 },
  header: { gap: 8, marginBottom: 8 },
  row: { overflow: 'hidden' },
  firstRow: { borderTopLeftRadius: CARD_RADIUS, borderTopRightRadius: CARD_RADIUS },
  lastRow: { borderBottomLeftRadius: CARD_RADIUS, borderBottomRightRadius: CARD_RADIUS },
});
