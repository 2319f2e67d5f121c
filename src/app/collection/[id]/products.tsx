export { ProductsTab as default } from '@/features/collections/products-tab';
