export { default } from '@/components/dayPillar/DayPillarScreen/DayPillarScreen';
