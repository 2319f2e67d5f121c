export { DropScreen as default } from '@/features/deliveries/delivery-screen';
