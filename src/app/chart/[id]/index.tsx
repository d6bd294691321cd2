export { default } from '@/components/chart/ChartScreen/ChartScreen';
