import { ConvertScreen } from '@/convert/components/ConvertScreen';
import { SETTINGS_STORE } from '@/hooks/settingsStore';
import { ModuleContext } from '@/hooks/useColors';
import { DraftOffers } from '@/records/components/DraftOffers';
import { StorageNotice } from '@/ui/StorageNotice';

export default function ConvertRoute() {
  return (
    <ModuleContext value="convert">
      <ConvertScreen>
        <StorageNotice definition={SETTINGS_STORE} />
        <DraftOffers />
      </ConvertScreen>
    </ModuleContext>
  );
}
