import { useEffect, useEffectEvent, type PropsWithChildren } from 'react';
import { get, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useFormatter } from '@/hooks/useSettings';
import type { RowHandle } from '@/records/hooks/useRows';
import { DisclosureRow } from '@/ui/DisclosureRow';
import { Group } from '@/ui/Group';
import { IconButton } from '@/ui/IconButton';
import { layout } from '@/ui/layout';

type Props = PropsWithChildren<{
  row: RowHandle;
  title: string;
  /** Returns the text that stands for the fields while the row is collapsed. */
  getSummary: () => string;
  isRemovable?: boolean;
  onCopy?: () => void;
}>;

/** One collapsible row of an editor. A row with a problem opens by itself. */
export function RowCard({ row, title, getSummary, isRemovable = true, onCopy, children }: Props) {
  const { t } = useFormatter();
  const { id, index, path, isExpanded, setExpanded, removeRow } = row;
  const hasProblem = get(useFormState({ name: path }).errors, path) !== undefined;

  const expandRow = useEffectEvent(() => setExpanded(id, true));
  useEffect(() => {
    if (hasProblem && !isExpanded) expandRow();
  }, [hasProblem, isExpanded]);

  return (
    <Group>
      <View style={styles.header}>
        <View style={layout.fill}>
          <DisclosureRow
            title={title}
            detail={isExpanded ? undefined : getSummary()}
            testID={`${path}.toggle`}
            isExpanded={isExpanded}
            onPress={() => setExpanded(id, !isExpanded)}
          />
        </View>
        {onCopy && (
          <IconButton
            icon="copy-outline"
            label={t('editor.copyRow', { name: title })}
            testID={`${path}.copy`}
            onPress={onCopy}
          />
        )}
        {isRemovable && (
          <IconButton
            icon="trash-outline"
            tone="danger"
            label={t('editor.removeRow', { name: title })}
            testID={`${path}.remove`}
            onPress={() => removeRow(index)}
          />
        )}
      </View>
      {isExpanded && children}
    </Group>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: 4 },
});
