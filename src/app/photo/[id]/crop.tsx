export { CropScreen as default } from '@/features/crop/crop-screen';
