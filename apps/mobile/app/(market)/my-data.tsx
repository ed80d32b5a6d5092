export { MyDataScreen as default } from '@/features/account/my-data-screen';
