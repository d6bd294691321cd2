export { default } from '@/components/library/SavedChartLayout/SavedChartLayout';
