export { TrajectoryEditor as default } from '@/trajectory/components/TrajectoryEditor';
