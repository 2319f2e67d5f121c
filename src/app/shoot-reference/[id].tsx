export { ShootReferenceScreen as default } from '@/features/capture/capture-screen';
