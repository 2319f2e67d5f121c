export { ShootBatchScreen as default } from '@/features/capture/shoot-batch-screen';
