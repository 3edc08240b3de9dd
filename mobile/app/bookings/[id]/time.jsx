export { default } from '../../../components/bookings/NewTimeScreen';
