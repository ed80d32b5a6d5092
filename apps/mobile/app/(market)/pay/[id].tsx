export { PaymentScreen as default } from '@/features/billing/payment-screen';
