export { SettingsScreen as default } from '@/features/operator/routes';
