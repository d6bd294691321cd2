export { default } from '@/components/library/ChartListScreen/ChartListScreen';
