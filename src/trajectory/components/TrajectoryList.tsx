import { useCallback } from 'react';

import { useSettings } from '@/hooks/useSettings';
import { RecordList } from '@/records/components/RecordList';
import type { Summarizer } from '@/records/components/RecordRows';
import type { SavedRecord } from '@/records/kind';
import type { TrajectoryOutcome } from '@/trajectory/calculate';
import { isStationary } from '@/trajectory/drift/forecast';
import { createVector } from '@/trajectory/drift/vector';
import { formatVelocity } from '@/trajectory/figures';
import { TRAJECTORY_KIND } from '@/trajectory/kind';
import type { TrajectoryInput } from '@/trajectory/schema';
import { describeShore } from '@/trajectory/shoreText';

export function TrajectoryList() {
  const { coordFormat } = useSettings();

  const summarizeRecord: Summarizer<SavedRecord<TrajectoryInput, TrajectoryOutcome>> = useCallback(
    (record, formatter) => {
      const { t, formatFullTime, formatPosition } = formatter;
      const details = [formatFullTime(record.startUtc), formatPosition(record, coordFormat)];
      if (record.isBackward) details.push(t('trajectory.backward.title'));
      if (!record.result) return { keyResult: null, details };

      const { driftKn, headingDeg, shore } = record.result;
      const shoreText = describeShore(record, shore, formatter);
      return {
        keyResult: isStationary(driftKn)
          ? t('trajectory.stationary')
          : formatVelocity(createVector(driftKn, headingDeg), formatter),
        details,
        warning: shore.status === 'clear' ? shoreText.details[0] : shoreText.headline,
      };
    },
    [coordFormat],
  );
  return <RecordList kind={TRAJECTORY_KIND} summarizeRecord={summarizeRecord} />;
}
