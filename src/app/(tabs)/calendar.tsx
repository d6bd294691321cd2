export { default } from '@/components/calendar/CalendarScreen/CalendarScreen';
