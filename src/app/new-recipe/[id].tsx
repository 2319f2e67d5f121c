export { NewRecipeScreen as default } from '@/features/recipe/recipe-screen';
