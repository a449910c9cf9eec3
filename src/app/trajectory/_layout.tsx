import { ModuleStack } from '@/ui/ModuleStack';

export const unstable_settings = { anchor: 'list' };

export default function TrajectoryLayout() {
  return <ModuleStack module="trajectory" />;
}
