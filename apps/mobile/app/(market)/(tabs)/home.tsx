export { HomeScreen as default } from '@/features/selling/home-screen';
