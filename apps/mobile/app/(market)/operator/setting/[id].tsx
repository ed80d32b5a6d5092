export { OneSettingScreen as default } from '@/features/operator/routes';
