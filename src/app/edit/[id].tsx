export { default } from '@/components/chartInput/EditChartScreen/EditChartScreen';
