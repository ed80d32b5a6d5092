export { NotFoundScreen as default } from '@/features/shell/fallback-screens';
