import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayout } from '@/hooks/useLayout';

import { ScrollColumn, type ScrollHandle } from './ScrollColumn';

type Props = {
  inputs: ReactNode;
  results: ReactNode;
  /** Receives the column that holds `results`. */
  resultsScrollRef?: Ref<ScrollHandle>;
};

/** Shows `results` below `inputs`, or beside them where there is room. */
export function SplitColumns({ inputs, results, resultsScrollRef }: Props) {
  const { hasTwoColumns } = useLayout();
  return (
    <View style={styles.columns}>
      <ScrollColumn ref={hasTwoColumns ? undefined : resultsScrollRef}>
        {inputs}
        {!hasTwoColumns && results}
      </ScrollColumn>
      {hasTwoColumns && <ScrollColumn ref={resultsScrollRef}>{results}</ScrollColumn>}
    </View>
  );
}

const styles = StyleSheet.create({ columns: { flex: 1, flexDirection: 'row' } });
