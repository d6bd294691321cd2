export { default } from '@/components/dayPillar/DayPillarTab/DayPillarTab';
