import { useRef, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';
import { useFormatter } from '@/hooks/useSettings';
import { EmptyState } from '@/ui/EmptyState';
import { MainActionBar } from '@/ui/MainActionBar';
import { GROUP_GAP, type ScrollHandle } from '@/ui/ScrollColumn';
import { SplitColumns } from '@/ui/SplitColumns';

type Props = {
  inputs: ReactNode;
  /** Null until there is an outcome. */
  results: ReactNode;
  recordActions: ReactNode;
  /** Resolves to whether there are results to show. */
  onCalculate: () => Promise<boolean>;
};

/** Arranges an editor, with Calculate pinned below, which brings the results into view. */
export function EditorLayout({ inputs, results, recordActions, onCalculate }: Props) {
  const { t } = useFormatter();
  const { hasTwoColumns } = useLayout();
  const scrollRef = useRef<ScrollHandle>(null);
  const inputsHeight = useRef(0);
  const isScrollPending = useRef(false);

  function scrollToResults() {
    isScrollPending.current = false;
    scrollRef.current?.scrollToOffset(hasTwoColumns ? 0 : inputsHeight.current + GROUP_GAP);
  }

  async function calculateAndScroll() {
    // Results that are not mounted yet can be scrolled to only after their layout.
    isScrollPending.current = !results;
    if (!(await onCalculate())) isScrollPending.current = false;
    else if (results) scrollToResults();
  }

  return (
    <>
      <SplitColumns
        resultsScrollRef={scrollRef}
        inputs={
          <View
            style={styles.groups}
            onLayout={(event) => (inputsHeight.current = event.nativeEvent.layout.height)}
          >
            {inputs}
          </View>
        }
        results={
          <>
            {results && (
              <View
                style={styles.groups}
                onLayout={() => isScrollPending.current && scrollToResults()}
              >
                {results}
              </View>
            )}
            {!results && hasTwoColumns && (
              <EmptyState
                icon="calculator"
                title={t('editor.noResult')}
                text={t('editor.noResultText')}
              />
            )}
            {recordActions}
          </>
        }
      />
      <MainActionBar
        label={t('editor.calculate')}
        testID="action.calculate"
        onPress={calculateAndScroll}
      />
    </>
  );
}

const styles = StyleSheet.create({ groups: { gap: GROUP_GAP } });
