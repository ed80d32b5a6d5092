export { PayoutsScreen as default } from '@/features/account/payouts-screen';
