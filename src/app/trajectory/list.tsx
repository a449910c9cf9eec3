export { TrajectoryList as default } from '@/trajectory/components/TrajectoryList';
