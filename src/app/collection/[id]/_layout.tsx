export { CollectionLayout as default } from '@/features/collections/collection-layout';
