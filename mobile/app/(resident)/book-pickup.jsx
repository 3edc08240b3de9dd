export { default } from '../../components/pickupForm/BookPickupScreen';
