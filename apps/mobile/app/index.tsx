export { FrontDoor as default } from '@/features/sign-in/front-door';
