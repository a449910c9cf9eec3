export { DispersantList as default } from '@/dispersant/components/DispersantList';
