export { ReceiptScreen as default } from '@/features/history/receipt-screen';
