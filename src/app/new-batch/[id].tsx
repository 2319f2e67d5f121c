export { NewBatchScreen as default } from '@/features/batch/new-batch-screen';
