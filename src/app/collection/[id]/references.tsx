export { ReferencesTab as default } from '@/features/collections/references-tab';
