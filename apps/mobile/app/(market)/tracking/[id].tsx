export { TrackingScreen as default } from '@/features/selling/tracking-screen';
