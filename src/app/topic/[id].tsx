export { default } from '@/components/study/TopicScreen/TopicScreen';
