export { default } from '@/components/calendar/LuckCalendarTab/LuckCalendarTab';
