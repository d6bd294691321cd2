export { default } from '@/components/chartInput/NewChartScreen/NewChartScreen';
