import { EXERCISE_MARK, type ExportContext } from '@/reports/figures';
import { Markup, markup } from '@/reports/markup';
import { createZip } from '@/reports/zip';
import { isBeyondShore, listLandfalls, type TrajectoryOutcome } from '@/trajectory/calculate';
import { describeSpread, listForecastLines, listShoreLines } from '@/trajectory/description';
import { selectEvenFixes } from '@/trajectory/drift/sampling';
import { formatRunHour, formatRunTime, getRunKey, getRunUtc } from '@/trajectory/figures';
import type { Contact } from '@/trajectory/shore/landfall';

import { createPointGeometry, createSpreadGeometry, createTrackGeometry } from './kmlGeometry';

const MAX_SPREAD_COUNT = 8;

// KML colours are aabbggrr.
const STYLES = new Markup(`
<Style id="start"><IconStyle><color>ffffffff</color></IconStyle></Style>
<Style id="end"><IconStyle><color>ff0080ff</color></IconStyle></Style>
<Style id="shore"><IconStyle><color>ff0000ff</color></IconStyle></Style>
<Style id="fix"><IconStyle><scale>0.5</scale></IconStyle><LabelStyle><scale>0.6</scale></LabelStyle></Style>
<Style id="track"><LineStyle><color>ff0080ff</color><width>3</width></LineStyle></Style>
<Style id="spread"><LineStyle><color>cc00c8ff</color></LineStyle><PolyStyle><color>3300c8ff</color></PolyStyle></Style>
`);

type Placemark = { name: string; lines: string[]; styleId: string; geometry: Markup; utc?: string };

/** Viewers render a description as HTML, so its text is escaped for HTML and again for XML. */
function createDescription(lines: string[], { isExercise }: ExportContext): Markup {
  const html = [...(isExercise ? [EXERCISE_MARK] : []), ...lines].map(
    (line) => markup`${line}`.source,
  );
  return markup`<description>${html.join('<br/>')}</description>`;
}

function createPlacemark(
  { name, lines, styleId, geometry, utc }: Placemark,
  context: ExportContext,
): Markup {
  const timeStamp = utc && markup`<TimeStamp><when>${utc.slice(0, 19)}Z</when></TimeStamp>`;
  return markup`<Placemark><name>${name}</name>${createDescription(lines, context)}${timeStamp}<styleUrl>#${styleId}</styleUrl>${geometry}</Placemark>\n`;
}

function markExercise(name: string, { isExercise }: ExportContext): string {
  return isExercise ? `${EXERCISE_MARK} – ${name}` : name;
}

function describeFix(
  outcome: TrajectoryOutcome,
  fix: Contact,
  { formatter }: ExportContext,
): string[] {
  const lines = [
    formatRunTime(outcome.input, fix.elapsedH, formatter),
    formatter.formatPosition(fix, 'dm'),
  ];
  return isBeyondShore(outcome, fix.elapsedH)
    ? [...lines, `(${formatter.t('trajectory.beyondShore')})`]
    : lines;
}

function listBasicPlacemarks(outcome: TrajectoryOutcome, context: ExportContext): Placemark[] {
  const { t } = context.formatter;
  const { start, end, fixes } = outcome.forecast;
  const runKey = getRunKey(outcome.input);
  return [
    {
      name: markExercise(t(`${runKey}.start`), context),
      lines: describeFix(outcome, start, context),
      styleId: 'start',
      geometry: createPointGeometry(start),
    },
    {
      name: markExercise(t(`${runKey}.end`), context),
      lines: [...describeFix(outcome, end, context), ...listShoreLines(outcome, context.formatter)],
      styleId: 'end',
      geometry: createPointGeometry(end),
    },
    {
      name: markExercise(t(`${runKey}.title`), context),
      lines: [context.name, t('report.shortDisclaimer')],
      styleId: 'track',
      geometry: createTrackGeometry(fixes),
    },
  ];
}

function listDetailPlacemarks(outcome: TrajectoryOutcome, context: ExportContext): Placemark[] {
  const { formatter } = context;
  const { input, forecast } = outcome;
  const landfalls = listLandfalls(outcome).map((position) => ({
    name: formatter.t('trajectory.shorePoint'),
    lines: listShoreLines(outcome, formatter),
    styleId: 'shore',
    geometry: createPointGeometry(position),
  }));
  const spreads = selectEvenFixes(forecast, MAX_SPREAD_COUNT).flatMap((fix) => {
    const geometry = createSpreadGeometry(fix);
    const name = `${formatter.t('trajectory.spread')} ${formatRunHour(input, fix.elapsedH, formatter)}`;
    return geometry
      ? [{ name, lines: [describeSpread(input, formatter)], styleId: 'spread', geometry }]
      : [];
  });
  const fixes = forecast.fixes.map((fix) => ({
    name: formatRunHour(input, fix.elapsedH, formatter),
    lines: describeFix(outcome, fix, context),
    styleId: 'fix',
    geometry: createPointGeometry(fix),
    utc: getRunUtc(input, fix.elapsedH),
  }));
  return [...landfalls, ...spreads, ...fixes];
}

function createKmz(placemarks: Placemark[], outcome: TrajectoryOutcome, context: ExportContext) {
  const { t } = context.formatter;
  const lines = [
    ...listForecastLines(outcome, context.formatter),
    t('report.shortDisclaimer'),
    t('trajectory.sketch.credit'),
  ];
  const kml = markup`<?xml version="1.0" encoding="UTF-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document>
<name>${markExercise(context.name, context)}</name>${createDescription(lines, context)}${STYLES}
${placemarks.map((placemark) => createPlacemark(placemark, context))}</Document></kml>`;
  return createZip('doc.kml', kml.source);
}

/** Two points and one line. */
export function createBasicKmz(outcome: TrajectoryOutcome, context: ExportContext) {
  return createKmz(listBasicPlacemarks(outcome, context), outcome, context);
}

/** The basic KMZ, plus the landfall, the spread and time-stamped hourly positions. */
export function createDetailedKmz(outcome: TrajectoryOutcome, context: ExportContext) {
  const placemarks = [
    ...listBasicPlacemarks(outcome, context),
    ...listDetailPlacemarks(outcome, context),
  ];
  return createKmz(placemarks, outcome, context);
}
