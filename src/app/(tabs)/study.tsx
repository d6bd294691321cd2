export { default } from '@/components/study/StudyScreen/StudyScreen';
