export { default } from '@/components/graphs/GraphsScreen/GraphsScreen';
