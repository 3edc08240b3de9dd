export { default } from '../../components/bookings/BookingScreen';
