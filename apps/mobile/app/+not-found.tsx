export { NotFoundScreen as default } from '@/ui/fallback-screens';
