export { ConsoleTabs as default } from '@/features/operator/routes';
