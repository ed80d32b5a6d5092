export { BillScreen as default } from '@/features/billing/bill-screen';
