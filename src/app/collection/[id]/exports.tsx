export { ExportsTab as default } from '@/features/deliveries/exports-tab';
