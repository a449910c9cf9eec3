import { useEffect, useRef } from 'react';
import { useFormContext } from 'react-hook-form';

import { useServices } from '@/hooks/useServices';
import { useFormatter } from '@/hooks/useSettings';
import type { DraftValues } from '@/records/drafts';
import { useDraftListener } from '@/records/hooks/useDraftForm';
import { positionSchema } from '@/records/schema';
import { fetchWind } from '@/trajectory/fetchWind';
import { TaskRow } from '@/ui/TaskRow';
import { showToast } from '@/ui/toast';

export function FetchWindRow() {
  const { t } = useFormatter();
  const services = useServices();
  const form = useFormContext<DraftValues>();
  const encodeFields = (paths: string[]) => JSON.stringify(form.getValues(paths));
  const encodeWind = () => encodeFields(['windSpeedKn', 'windFromDeg']);
  const encodeRequest = () => encodeWind() + encodeFields(['lat', 'lon']);

  // Editing a fetched wind makes it a manual one.
  const observedWind = useRef(encodeWind());
  useDraftListener(form, () => {
    if (form.getValues('windSource') === 'observed' && encodeWind() !== observedWind.current) {
      form.setValue('windSource', 'manual');
    }
  });

  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  async function fillWind() {
    const request = encodeRequest();
    const response = await fetchWind(
      services,
      positionSchema.safeParse(form.getValues()).data ?? null,
    );
    if (!isMounted.current || encodeRequest() !== request) return;
    if (typeof response === 'string') {
      showToast({ tone: 'warning', text: t(`trajectory.fetchWind.${response}`) });
      return;
    }
    form.setValue('windSpeedKn', response.speedKn);
    form.setValue('windFromDeg', response.fromDeg);
    observedWind.current = encodeWind();
    form.setValue('windSource', 'observed');
  }

  return (
    <TaskRow
      icon="cloud-download-outline"
      label={t('trajectory.fetchWind.label')}
      detail={t('trajectory.fetchWind.detail')}
      testID="action.fetchWind"
      onPress={fillWind}
    />
  );
}
