import type { Formatter } from '@/i18n/formatter';
import {
  createAnswer,
  createDrawing,
  createFactTable,
  createHeading,
  createParagraph,
  createTable,
  createTileRow,
  createWarning,
} from '@/reports/blocks';
import type { Report } from '@/reports/document';
import { markup } from '@/reports/markup';
import { CONTENT_WIDTH, type Block } from '@/reports/pagination';
import { isBeyondShore, type TrajectoryOutcome } from '@/trajectory/calculate';
import {
  describeSpread,
  formatConditions,
  listInputFacts,
  listWarnings,
} from '@/trajectory/description';
import { listPeriods } from '@/trajectory/drift/forcing';
import { getDistanceNm, type Fix } from '@/trajectory/drift/forecast';
import {
  createSpreadFigure,
  formatRunHour,
  getRunKey,
  getRunUtc,
  listMotionFigures,
  listPositionFigures,
} from '@/trajectory/figures';
import type { TrajectoryInput } from '@/trajectory/schema';
import { describeShore } from '@/trajectory/shoreText';
import { PRINT_COLORS } from '@/trajectory/sketch/drawing';
import { drawTrackSketch } from '@/trajectory/sketch/trackSketch';
import { drawVectorSketch } from '@/trajectory/sketch/vectorSketch';
import { createViewport, FITTED_CAMERA } from '@/trajectory/sketch/viewport';

const KEY_HOURS = [6, 12, 24, 48];
const VECTOR_SIZE = { width: 150, height: 300 };
const TRACK_SIZE = { width: CONTENT_WIDTH - VECTOR_SIZE.width - 12, height: VECTOR_SIZE.height };

function createSketches(outcome: TrajectoryOutcome, formatter: Formatter): Block {
  const style = { colors: PRINT_COLORS, fontSize: 11, formatter };
  const track = drawTrackSketch(
    outcome,
    createViewport(outcome.forecast, TRACK_SIZE, FITTED_CAMERA),
    style,
  );
  const drawing = markup`${track}${drawVectorSketch(outcome.forecast, VECTOR_SIZE, style)}`;
  return { ...createDrawing(drawing, TRACK_SIZE.height), keepsWithNext: true };
}

function createPeriodTable(input: TrajectoryInput, formatter: Formatter): Block[] {
  if (input.changes.length === 0) return [];
  const { t, formatShortTime } = formatter;
  const columns = [
    { label: t('trajectory.table.period'), weight: 3 },
    { label: t('trajectory.table.from'), weight: 3 },
    { label: t('trajectory.wind'), weight: 5 },
    { label: t('trajectory.current'), weight: 5 },
  ];
  const rows = listPeriods(input).map((period) => {
    const { wind, current } = formatConditions(period, formatter);
    return {
      cells: [
        [period.fromH, period.toH]
          .map((hours) => formatRunHour(input, hours, formatter))
          .join(' → '),
        formatShortTime(getRunUtc(input, period.fromH)),
        wind,
        current,
      ],
    };
  });
  return [createHeading(t('trajectory.table.conditions')), ...createTable(columns, rows)];
}

function createFixTable(
  title: string,
  fixes: Fix[],
  outcome: TrajectoryOutcome,
  formatter: Formatter,
): Block[] {
  if (fixes.length === 0) return [];
  const { t, formatShortTime, formatPosition, formatSignedPosition, formatQuantity } = formatter;
  const { input, forecast } = outcome;
  const columns = [
    { label: t('trajectory.table.hour'), weight: 7 },
    { label: t('trajectory.table.time'), weight: 10 },
    { label: t('position.formats.dm'), weight: 15 },
    { label: t('position.formats.dd'), weight: 14 },
    { label: t('trajectory.table.range'), weight: 8, isNumeric: true },
    { label: '', weight: 11 },
  ];
  const rows = fixes.map((fix) => {
    const isBeyond = isBeyondShore(outcome, fix.elapsedH);
    const cells = [
      formatRunHour(input, fix.elapsedH, formatter),
      formatShortTime(getRunUtc(input, fix.elapsedH)),
      formatPosition(fix, 'dm'),
      formatSignedPosition(fix),
      formatQuantity('seaDistance', getDistanceNm(forecast.start, fix)),
      isBeyond ? t('trajectory.table.beyond') : '',
    ];
    return { cells, style: isBeyond ? ('dimmed' as const) : undefined };
  });
  return [createHeading(title), ...createTable(columns, rows)];
}

export function createTrajectoryReport(outcome: TrajectoryOutcome, formatter: Formatter): Report {
  const { t } = formatter;
  const { input, result, forecast } = outcome;
  const { headline, details } = describeShore(input, result.shore, formatter);
  const keyFixes = forecast.fixes.filter(({ elapsedH }) => KEY_HOURS.includes(elapsedH));
  return {
    title: t(`${getRunKey(input)}.title`),
    body: [
      createAnswer(headline, details),
      createTileRow([
        ...listMotionFigures(outcome, formatter),
        createSpreadFigure(outcome, formatter),
      ]),
      createTileRow(listPositionFigures(outcome, formatter)),
      createSketches(outcome, formatter),
      createParagraph(`${t('trajectory.sketch.legend')} ${t('trajectory.sketch.credit')}`),
      createHeading(t('report.inputs')),
      ...createFactTable(listInputFacts(input, formatter)),
      ...listWarnings(outcome, formatter).map(createWarning),
      ...createPeriodTable(input, formatter),
      ...createFixTable(t('trajectory.table.keyHours'), keyFixes, outcome, formatter),
      ...createFixTable(t('trajectory.table.title'), forecast.fixes, outcome, formatter),
    ],
    method: [
      t('trajectory.method.drift'),
      ...(input.tide ? [t('trajectory.method.tide')] : []),
      describeSpread(input, formatter),
      t('trajectory.method.shore'),
    ],
  };
}
