import { ModuleStack } from '@/ui/ModuleStack';

export const unstable_settings = { anchor: 'general' };

export default function SettingsLayout() {
  return <ModuleStack module="settings" />;
}
