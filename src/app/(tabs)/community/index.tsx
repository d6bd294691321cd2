export { default } from '@/components/community/FeedScreen/FeedScreen';
