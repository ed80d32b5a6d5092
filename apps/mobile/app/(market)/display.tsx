export { DisplayScreen as default } from '@/features/account/display-screen';
