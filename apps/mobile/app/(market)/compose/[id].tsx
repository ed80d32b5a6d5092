export { ComposeScreen as default } from '@/features/compose/compose-screen';
