export { default } from '../../components/services/BookingScreen';
