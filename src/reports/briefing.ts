import { EXERCISE_MARK, formatFactLine, type ExportContext } from './figures';

/** Frames `lines` as plain text for SMS, e-mail or the radio. */
export function createBriefing(context: ExportContext, title: string, lines: string[]): string {
  const { t, formatTime } = context.formatter;
  const exerciseLines = context.isExercise ? [EXERCISE_MARK] : [];
  const signature = [context.operatorName, 'Sillage', formatTime(context.exportUtc)].filter(
    Boolean,
  );
  return [
    ...exerciseLines,
    formatFactLine([title, context.name], context.formatter),
    ...lines,
    `${t('report.shortDisclaimer')} ${signature.join(', ')}`,
    ...exerciseLines,
  ]
    .join('\n')
    .replace(/[\u00a0\u202f]/g, ' ')
    .replace(/[′’]/g, "'")
    .replace(/[–−]/g, '-');
}
