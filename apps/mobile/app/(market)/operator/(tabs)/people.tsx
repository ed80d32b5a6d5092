export { PeopleScreen as default } from '@/features/operator/routes';
