export { AppRoot as default } from '@/features/launch/app-root';
