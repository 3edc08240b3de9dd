export { default } from '../../../components/bookings/IssueScreen';
