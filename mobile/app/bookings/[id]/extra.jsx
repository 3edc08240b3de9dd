export { default } from '../../../components/bookings/ExtraScreen';
