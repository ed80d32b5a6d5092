export { WizardScreen as default } from '@/features/operator/routes';
