export { QuantifyList as default } from '@/quantify/components/QuantifyList';
