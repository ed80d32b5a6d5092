export { FilterScreen as default } from '@/features/buying/filter-screen';
