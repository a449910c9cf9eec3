import { router } from 'expo-router';
import { useSnapshot } from 'valtio';

import { APPEARANCES, COORD_FORMATS, SETTINGS_STORE } from '@/hooks/settingsStore';
import { useServices } from '@/hooks/useServices';
import { useFormatter, useSettings } from '@/hooks/useSettings';
import { LANGUAGE_OPTIONS } from '@/i18n/translate';
import { keepSharedUnits, UNIT_SYSTEMS } from '@/measure/quantities';
import type { RecordKind } from '@/records/kind';
import { useDeleteAll } from '@/settings/hooks/useDeleteAll';
import { useTransfer } from '@/settings/hooks/useTransfer';
import { Group } from '@/ui/Group';
import { OptionRow } from '@/ui/OptionRow';
import { Screen } from '@/ui/Screen';
import { ScrollColumn } from '@/ui/ScrollColumn';
import { SegmentedRow } from '@/ui/Segmented';
import { StorageNotice } from '@/ui/StorageNotice';
import { TaskRow } from '@/ui/TaskRow';
import { useSettingsUpdate } from '@/ui/useStoreUpdate';

import { DefaultsGroups } from './DefaultsGroups';

function DisplayGroup() {
  const { t } = useFormatter();
  const settings = useSettings();
  const updateSettings = useSettingsUpdate();
  return (
    <Group>
      <SegmentedRow
        label={t('settings.language')}
        testID="language"
        options={LANGUAGE_OPTIONS}
        value={settings.language}
        onChange={(language) => updateSettings({ language })}
      />
      <SegmentedRow
        label={t('settings.units')}
        testID="unitSystem"
        options={UNIT_SYSTEMS.map((value) => ({
          value,
          label: t(`settings.unitSystems.${value}`),
        }))}
        value={settings.unitSystem}
        onChange={(unitSystem) =>
          updateSettings({ unitSystem, fieldUnits: keepSharedUnits(settings.fieldUnits) })
        }
      />
      <SegmentedRow
        label={t('settings.coordFormat')}
        testID="coordFormat"
        options={COORD_FORMATS.map((value) => ({ value, label: t(`position.formats.${value}`) }))}
        value={settings.coordFormat}
        onChange={(coordFormat) => updateSettings({ coordFormat })}
      />
      <SegmentedRow
        label={t('settings.appearance')}
        testID="appearance"
        options={APPEARANCES.map((value) => ({ value, label: t(`settings.appearances.${value}`) }))}
        value={settings.appearance}
        onChange={(appearance) => updateSettings({ appearance })}
      />
    </Group>
  );
}

export function SettingsScreen({ kinds }: { kinds: RecordKind[] }) {
  const { t } = useFormatter();
  const { resetCount } = useSnapshot(useServices().storage.state);
  const { backUpRecords, importRecords } = useTransfer(kinds);
  const confirmDeleteAll = useDeleteAll();
  return (
    <Screen title={t('tabs.settings')}>
      <ScrollColumn>
        <StorageNotice definition={SETTINGS_STORE} />
        <DisplayGroup />
        <DefaultsGroups key={resetCount} />
        <Group title={t('settings.data')} footer={t('settings.dataFooter')}>
          <TaskRow
            icon="share-outline"
            label={t('transfer.backUp')}
            testID="action.backUp"
            onPress={backUpRecords}
          />
          <TaskRow
            icon="download-outline"
            label={t('transfer.import')}
            testID="action.import"
            onPress={importRecords}
          />
        </Group>
        <Group>
          <OptionRow
            label={t('about.title')}
            detail={t('about.detail')}
            testID="action.about"
            onPress={() => router.navigate('/settings/about')}
          />
        </Group>
        <Group>
          <TaskRow
            icon="trash-outline"
            tone="danger"
            label={t('settings.deleteAll')}
            testID="action.deleteAll"
            onPress={confirmDeleteAll}
          />
        </Group>
      </ScrollColumn>
    </Screen>
  );
}
