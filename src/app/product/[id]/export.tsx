export { ExportProductScreen as default } from '@/features/export/export-screen';
