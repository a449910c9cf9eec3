import { createDispersantDraft } from '@/dispersant/draft';
import { listPlanLines } from '@/dispersant/figures';
import { DISPERSANT_KIND } from '@/dispersant/kind';
import { createDispersantReport } from '@/dispersant/report';
import type { DispersantInput } from '@/dispersant/schema';
import type { OilSources } from '@/dispersant/thicknessBasis';
import { useSettings } from '@/hooks/useSettings';
import type { ArchiveRecords } from '@/records/archive';
import { DorField, NameField } from '@/records/components/CommonFields';
import { RecordEditor } from '@/records/components/RecordEditor';
import { Group } from '@/ui/Group';

import { DispersantResult } from './DispersantResult';
import { FleetFields } from './FleetFields';
import { SourceGroup } from './SourceGroup';
import { ThicknessField } from './ThicknessField';

const EXPORTER = { createReport: createDispersantReport, listBriefingLines: listPlanLines };

type Props = { sources: OilSources; getLinkedRecords: (input: DispersantInput) => ArchiveRecords };

export function DispersantEditor({ sources, getLinkedRecords }: Props) {
  const { defaultDorN } = useSettings();
  return (
    <RecordEditor
      kind={DISPERSANT_KIND}
      exporter={EXPORTER}
      createDraft={() => createDispersantDraft(defaultDorN)}
      getLinkedRecords={getLinkedRecords}
      renderOutcome={(outcome) => <DispersantResult outcome={outcome} />}
      fields={
        <>
          <Group>
            <NameField />
            <DorField />
            <ThicknessField />
          </Group>
          <SourceGroup sources={sources} />
          <FleetFields />
        </>
      }
    />
  );
}
