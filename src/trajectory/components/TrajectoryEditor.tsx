import { useSettings } from '@/hooks/useSettings';
import { RecordEditor } from '@/records/components/RecordEditor';
import { createTrajectoryDraft } from '@/trajectory/draft';
import { TRAJECTORY_EXPORTER } from '@/trajectory/exports/exporter';
import { TRAJECTORY_KIND } from '@/trajectory/kind';

import { TrajectoryFields } from './TrajectoryFields';
import { TrajectoryResult } from './TrajectoryResult';

export function TrajectoryEditor() {
  const { defaultWindagePct } = useSettings();
  return (
    <RecordEditor
      kind={TRAJECTORY_KIND}
      exporter={TRAJECTORY_EXPORTER}
      createDraft={() => createTrajectoryDraft(defaultWindagePct)}
      fields={<TrajectoryFields />}
      renderOutcome={(outcome) => <TrajectoryResult outcome={outcome} />}
    />
  );
}
