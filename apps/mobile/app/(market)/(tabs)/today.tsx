export { TodayScreen as default } from '@/features/buying/today-screen';
