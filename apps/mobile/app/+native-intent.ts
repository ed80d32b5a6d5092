export { redirectSystemPath } from '@/features/sign-in/system-link';
