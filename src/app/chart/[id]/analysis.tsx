export { default } from '@/components/analysis/AnalysisScreen/AnalysisScreen';
