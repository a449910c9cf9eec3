import { startTransition, useMemo, useState } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { useColors } from '@/hooks/useColors';
import { useFormatter } from '@/hooks/useSettings';
import { useSingleTap } from '@/hooks/useSingleTap';
import { useEditorNavigation } from '@/records/hooks/useEditorNavigation';
import { useRecordRows } from '@/records/hooks/useRecordRows';
import { useRecords } from '@/records/hooks/useRecords';
import {
  getStoreDefinition,
  type BaseInput,
  type BaseOutcome,
  type RecordKind,
  type SavedRecord,
} from '@/records/kind';
import { filterByName } from '@/records/naming';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { InputBox } from '@/ui/fields/InputBox';
import { MODULE_ICONS } from '@/ui/Icon';
import { layout } from '@/ui/layout';
import { MainActionBar } from '@/ui/MainActionBar';
import { Screen } from '@/ui/Screen';
import { ScrollColumn } from '@/ui/ScrollColumn';
import { StorageNotice } from '@/ui/StorageNotice';

import { DraftOffers } from './DraftOffers';
import type { Summarizer } from './RecordRows';

const SEARCH_FROM_RECORD_COUNT = 6;

type Props<Input extends BaseInput, Outcome extends BaseOutcome> = {
  kind: RecordKind<Input, Outcome>;
  summarizeRecord: Summarizer<SavedRecord<Input, Outcome>>;
};

/** The list screen of every kind of record. */
export function RecordList<Input extends BaseInput, Outcome extends BaseOutcome>({
  kind,
  summarizeRecord,
}: Props<Input, Outcome>) {
  const { t } = useFormatter();
  const colors = useColors();
  const { records, isLoaded } = useRecords(kind);
  const rowsModule = useRecordRows();
  const { openNewEditor } = useEditorNavigation();
  const [query, setQuery] = useState('');
  const matches = useMemo(() => filterByName(records, query), [records, query]);
  const openNew = useSingleTap(() => openNewEditor(kind.name));
  const newAction = {
    label: t(`${kind.name}.new`),
    testID: 'action.new',
    icon: 'add',
    onPress: openNew,
  } as const;

  const notices = (
    <>
      <StorageNotice definition={getStoreDefinition(kind)} />
      <DraftOffers kindName={kind.name} />
    </>
  );

  function renderEmptyState() {
    if (records.length > 0) {
      return (
        <EmptyState icon="search" title={t('records.noMatch')} text={t('records.noMatchText')} />
      );
    }
    return (
      <EmptyState
        icon={MODULE_ICONS[kind.name]}
        title={t(`${kind.name}.empty`)}
        text={t(`${kind.name}.emptyText`)}
      >
        <Button {...newAction} isLarge />
      </EmptyState>
    );
  }

  function renderContent() {
    if (isLoaded && matches.length === 0) {
      return (
        <ScrollColumn>
          {notices}
          {renderEmptyState()}
        </ScrollColumn>
      );
    }
    if (!isLoaded || !rowsModule) {
      return (
        <ActivityIndicator
          aria-label={t('common.loading')}
          color={colors.accent}
          style={layout.fill}
        />
      );
    }
    return (
      <rowsModule.RecordRows
        kind={kind}
        records={matches}
        summarizeRecord={summarizeRecord}
        header={notices}
      />
    );
  }

  return (
    <Screen title={t(`tabs.${kind.name}`)}>
      {(records.length >= SEARCH_FROM_RECORD_COUNT || query !== '') && (
        <View style={layout.column}>
          <InputBox
            aria-label={t('records.search')}
            placeholder={t('records.search')}
            testID="records.search"
            returnKeyType="search"
            boxStyle={{ backgroundColor: colors.card, marginBottom: 4 }}
            onChangeText={(text) => startTransition(() => setQuery(text))}
          />
        </View>
      )}
      {renderContent()}
      {records.length > 0 && <MainActionBar {...newAction} />}
    </Screen>
  );
}
