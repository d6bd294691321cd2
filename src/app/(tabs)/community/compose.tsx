export { default } from '@/components/community/ComposeScreen/ComposeScreen';
