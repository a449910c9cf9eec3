import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useFormatter } from '@/hooks/useSettings';
import type { Problem } from '@/i18n/problem';
import { formatFigureValue } from '@/reports/figures';
import { AppText } from '@/ui/AppText';

type Props = {
  /** Its `limit` is in the unit shown. */
  problem: Problem | null;
  unitSymbol?: string;
  /** The test id of the field. */
  testID: string;
};

export function FieldError({ problem, unitSymbol, testID }: Props) {
  const { t, formatSignificant } = useFormatter();
  const formatLimit = (limit = 0) =>
    formatFigureValue({ value: formatSignificant(limit, 5), unit: unitSymbol });
  const message = problem && t(`problem.${problem.key}`, { limit: formatLimit(problem.limit) });
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText
      role="alert"
      aria-live="polite"
      testID={`error.${testID}`}
      variant="captionStrong"
      tone="danger"
    >
      {message}
    </AppText>
  );
}
