export { ExportBatchScreen as default } from '@/features/export/export-screen';
