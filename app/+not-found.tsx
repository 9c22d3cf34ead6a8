export { NotFound as default } from '@/components/shared/NotFound';
