export { ToFirstTab as default } from '@/features/shell/role-tabs';
