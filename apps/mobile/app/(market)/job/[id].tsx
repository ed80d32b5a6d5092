export { JobScreen as default } from '@/features/buying/job-screen';
