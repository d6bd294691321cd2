export { default } from '@/components/shell/RootTabLayout/RootTabLayout';
