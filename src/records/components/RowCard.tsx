import { useEffect, useEffectEvent, type PropsWithChildren } from 'react';
import { get, useFormState } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { useFormatter } from '@/hooks/useSettings';
import type { RowHandle } from '@/records/hooks/useRows';
import { AppText } from '@/ui/AppText';
import { Group } from '@/ui/Group';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { layout } from '@/ui/layout';
import { Touchable } from '@/ui/Touchable';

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
  const colors = useColors();
  const { id, index, path, isExpanded, setExpanded, removeRow } = row;
  const summary = isExpanded ? '' : getSummary();
  const hasProblem = get(useFormState({ name: path }).errors, path) !== undefined;

  const expandRow = useEffectEvent(() => setExpanded(id, true));
  useEffect(() => {
    if (hasProblem && !isExpanded) expandRow();
  }, [hasProblem, isExpanded]);

  return (
    <Group>
      <View style={styles.header}>
        <Touchable
          aria-expanded={isExpanded}
          testID={`${path}.toggle`}
          onPress={() => setExpanded(id, !isExpanded)}
          style={[layout.cell, layout.row, layout.fill, styles.toggle]}
        >
          <Icon
            name={isExpanded ? 'chevron-down' : 'chevron-forward'}
            color={colors.textFaint}
            size={18}
          />
          <View style={layout.fill}>
            <AppText variant="button" numberOfLines={2}>
              {title}
            </AppText>
            {summary !== '' && <AppText variant="caption">{summary}</AppText>}
          </View>
        </Touchable>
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
  toggle: { paddingRight: 0 },
});
