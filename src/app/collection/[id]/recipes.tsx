export { RecipesTab as default } from '@/features/collections/recipes-tab';
