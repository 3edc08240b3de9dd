export { default } from '../../components/booking/BookPickupScreen';
