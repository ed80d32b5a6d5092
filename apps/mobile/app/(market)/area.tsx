export { AreaScreen as default } from '@/features/account/area-screen';
