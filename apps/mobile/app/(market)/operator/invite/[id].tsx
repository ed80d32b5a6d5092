export { InviteScreen as default } from '@/features/operator/routes';
