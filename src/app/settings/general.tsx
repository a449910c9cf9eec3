import { RECORD_KINDS } from '@/recordKinds';
import { SettingsScreen } from '@/settings/components/SettingsScreen';

export default function SettingsRoute() {
  return <SettingsScreen kinds={RECORD_KINDS} />;
}
