export { default } from '@/components/community/EditPostScreen/EditPostScreen';
