export { default } from '@/components/community/PostScreen/PostScreen';
