import { useFormContext, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import { formatSourceVolume } from '@/dispersant/figures';
import type { OilSummary } from '@/dispersant/schema';
import {
  createLinkFields,
  findThicknessBasis,
  hasSameOil,
  listThicknessBases,
  type OilSources,
} from '@/dispersant/thicknessBasis';
import { useFormatter } from '@/hooks/useSettings';
import { ActionRow } from '@/ui/ActionRow';
import { useDialog } from '@/ui/dialog';
import { Group, Rows } from '@/ui/Group';
import { layout } from '@/ui/layout';
import { Notice } from '@/ui/Notice';
import { OptionRow } from '@/ui/OptionRow';

function BasisOptions({ summary }: { summary: OilSummary }) {
  const { t, formatQuantity } = useFormatter();
  const { setValue } = useFormContext();
  const selected = findThicknessBasis(summary, useWatch({ name: 'thicknessUm' }));
  return (
    <Rows>
      {listThicknessBases(summary).map(({ name, thicknessUm }) => (
        <OptionRow
          key={name}
          label={formatQuantity('thickness', thicknessUm)}
          detail={t(`dispersant.basis.${name}`)}
          testID={`basis.${name}`}
          isSelected={name === selected?.name}
          onPress={() => setValue('thicknessUm', thicknessUm)}
        />
      ))}
    </Rows>
  );
}

/** Links the operation to a saved quantification, and offers the thicknesses that it gives. */
export function SourceGroup({ sources }: { sources: OilSources }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const showDialog = useDialog();
  const { getValues, setValue } = useFormContext();
  const linkedId: string | null = useWatch({ name: 'linkedQuantId' });
  const linkedOil: OilSummary | null = useWatch({ name: 'linkedOil' });
  const setFields = (fields: object) =>
    Object.entries(fields).forEach(([path, value]) => setValue(path, value));

  async function pickSource() {
    const allSources = sources.listSources();
    const picked = await showDialog({
      title: t('dispersant.source.pick'),
      message: allSources.length === 0 ? t('dispersant.source.none') : undefined,
      layout: 'list',
      options: allSources.map((value) => ({
        value,
        label: value.summary.name,
        detail: formatSourceVolume(value.summary, formatter),
        testID: `source.${value.id}`,
      })),
    });
    if (picked) setFields(createLinkFields(picked));
  }

  if (!linkedOil) {
    return (
      <Group>
        <ActionRow
          icon="water-outline"
          label={t('dispersant.source.pick')}
          testID="action.linkQuantification"
          onPress={pickSource}
        />
      </Group>
    );
  }

  const source = sources.findSource(linkedId);
  const isChanged = source !== undefined && !hasSameOil(source.summary, linkedOil);
  const hasThickOil = linkedOil.thickOil.areaKm2 > 0;
  const update = {
    label: t('dispersant.source.update'),
    testID: 'action.updateLink',
    onPress: () =>
      source &&
      setFields(
        createLinkFields(source, findThicknessBasis(linkedOil, getValues('thicknessUm'))?.name),
      ),
  };
  return (
    <Group title={t('dispersant.source.title', { name: (source?.summary ?? linkedOil).name })}>
      {(!source || isChanged || !hasThickOil) && (
        <View style={layout.panel}>
          {!source && <Notice text={t('dispersant.source.deleted')} />}
          {isChanged && <Notice text={t('dispersant.source.changed')} actions={[update]} />}
          {!hasThickOil && <Notice text={t('dispersant.source.noThickOil')} />}
        </View>
      )}
      <BasisOptions summary={linkedOil} />
      <ActionRow
        icon="unlink-outline"
        label={t('dispersant.source.unlink')}
        testID="action.unlink"
        onPress={() => setFields({ linkedOil: null, linkedQuantId: null })}
      />
    </Group>
  );
}
