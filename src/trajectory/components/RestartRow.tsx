import { useFormContext } from 'react-hook-form';

import { useFormatter } from '@/hooks/useSettings';
import { useEditorNavigation } from '@/records/hooks/useEditorNavigation';
import type { BaseInput } from '@/records/kind';
import { appendToName } from '@/records/naming';
import { createTrackPoint } from '@/trajectory/calculate';
import type { Fix } from '@/trajectory/drift/forecast';
import { formatRunHour } from '@/trajectory/figures';
import { createRestartInput } from '@/trajectory/restart';
import type { TrajectoryInput } from '@/trajectory/schema';
import { TaskRow } from '@/ui/TaskRow';

export function RestartRow({ input, fix }: { input: TrajectoryInput; fix: Fix }) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { getValues } = useFormContext<BaseInput>();
  const { openNewEditor } = useEditorNavigation();

  function restartFromFix() {
    const { name, isExercise } = getValues();
    openNewEditor('trajectory', {
      ...createRestartInput(input, createTrackPoint(input, fix)),
      name: appendToName(name.trim(), formatRunHour(input, fix.elapsedH, formatter)),
      isExercise,
    });
  }

  return (
    <TaskRow
      icon="git-branch-outline"
      label={t('trajectory.restart')}
      detail={t('trajectory.restartDetail')}
      testID="action.restart"
      onPress={restartFromFix}
    />
  );
}
