import { useState } from 'react';

import { useServices } from '@/hooks/useServices';
import { useFormatter } from '@/hooks/useSettings';
import { LANGUAGE_OPTIONS, type Language } from '@/i18n/translate';
import type { Exporter, FileFormat } from '@/records/exporter';
import { useSharing } from '@/records/hooks/useSharing';
import type { BaseInput, BaseOutcome, RecordKind } from '@/records/kind';
import { createBriefing } from '@/reports/briefing';
import { renderReport, selectPaper } from '@/reports/document';
import type { ExportContext } from '@/reports/figures';
import { createFileName } from '@/reports/fileName';
import { Group } from '@/ui/Group';
import { SegmentedRow } from '@/ui/Segmented';
import { TaskRow } from '@/ui/TaskRow';

type Props<Input extends BaseInput, Outcome extends BaseOutcome> = {
  kind: RecordKind<Input, Outcome>;
  exporter: Exporter<Outcome>;
  buildInput: () => Promise<Input | null>;
};

/** Exports what is on screen, in a language of the user's choice. */
export function ShareGroup<Input extends BaseInput, Outcome extends BaseOutcome>({
  kind,
  exporter,
  buildInput,
}: Props<Input, Outcome>) {
  const formatter = useFormatter();
  const { t } = formatter;
  const { shareSheet, getLocale } = useServices();
  const { runShare, createExportContext } = useSharing();
  const [pickedLanguage, setPickedLanguage] = useState<Language | null>(null);
  const language = pickedLanguage ?? formatter.language;

  function runExport(share: (outcome: Outcome, context: ExportContext) => Promise<void>) {
    return runShare(async () => {
      const input = await buildInput();
      if (input) await share(await kind.calculate(input), createExportContext(input, language));
    });
  }

  const exportPdf = () =>
    runExport((outcome, context) => {
      const paper = selectPaper(getLocale().regionCode);
      const html = renderReport(exporter.createReport(outcome, context.formatter), context, paper);
      return shareSheet.sharePdf(
        createFileName(context.name, context.exportUtc, '.pdf'),
        html,
        paper,
      );
    });

  const exportFile = ({ suffix, mimeType, createContent }: FileFormat<Outcome>) =>
    runExport((outcome, context) => {
      const name = createFileName(context.name, context.exportUtc, suffix);
      return shareSheet.shareFile({ name, mimeType, content: createContent(outcome, context) });
    });

  const shareSummary = () =>
    runExport((outcome, context) => {
      const title = context.formatter.t(`${kind.name}.recordName`);
      return shareSheet.shareText(
        createBriefing(context, title, exporter.listBriefingLines(outcome, context.formatter)),
      );
    });

  return (
    <Group title={t('share.title')}>
      <TaskRow
        icon="document-text-outline"
        label={t('share.pdf')}
        testID="action.exportPdf"
        onPress={exportPdf}
      />
      {exporter.listFileFormats?.(formatter).map((format) => (
        <TaskRow
          key={format.action}
          icon="earth-outline"
          label={format.label}
          detail={format.detail}
          testID={`action.${format.action}`}
          onPress={() => exportFile(format)}
        />
      ))}
      <TaskRow
        icon="chatbubble-outline"
        label={t('share.summary')}
        detail={t('share.summaryDetail')}
        testID="action.shareSummary"
        onPress={shareSummary}
      />
      <SegmentedRow
        label={t('share.language')}
        testID="exportLanguage"
        options={LANGUAGE_OPTIONS}
        value={language}
        onChange={setPickedLanguage}
      />
    </Group>
  );
}
