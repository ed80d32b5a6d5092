export { OpenScreen as default } from '@/features/inbox/open-screen';
