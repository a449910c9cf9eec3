import { ModuleStack } from '@/ui/ModuleStack';

export const unstable_settings = { anchor: 'index' };

export default function DispersantLayout() {
  return <ModuleStack module="dispersant" />;
}
