export { RootRedirect as default } from '@/features/sign-in/root-redirect';
