export { AnnouncementsScreen as default } from '@/features/operator/routes';
