export { CalendarScreen as default } from '@/components/Calendar/CalendarScreen';
