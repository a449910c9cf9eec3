import type { Exporter } from '@/records/exporter';
import type { TrajectoryOutcome } from '@/trajectory/calculate';
import { listForecastLines } from '@/trajectory/description';

import { createBasicKmz, createDetailedKmz } from './kmz';
import { createTrajectoryReport } from './report';

const KMZ_MIME_TYPE = 'application/vnd.google-earth.kmz';

export const TRAJECTORY_EXPORTER: Exporter<TrajectoryOutcome> = {
  createReport: createTrajectoryReport,
  listBriefingLines: listForecastLines,
  listFileFormats: ({ t }) => [
    {
      action: 'exportKmz',
      label: t('trajectory.kmz.basic'),
      detail: t('trajectory.kmz.basicDetail'),
      suffix: '.kmz',
      mimeType: KMZ_MIME_TYPE,
      createContent: createBasicKmz,
    },
    {
      action: 'exportDetailedKmz',
      label: t('trajectory.kmz.detailed'),
      detail: t('trajectory.kmz.detailedDetail'),
      suffix: '_detail.kmz',
      mimeType: KMZ_MIME_TYPE,
      createContent: createDetailedKmz,
    },
  ],
};
