import { ModuleStack } from '@/ui/ModuleStack';

export const unstable_settings = { anchor: 'list' };

export default function DispersantLayout() {
  return <ModuleStack module="dispersant" />;
}
