export { default } from '@/components/shell/RootStack/RootStack';
export { default as ErrorBoundary } from '@/components/shell/RecoveryScreen/RecoveryScreen';
