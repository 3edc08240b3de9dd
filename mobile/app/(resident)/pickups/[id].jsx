export { default } from '../../../components/pickup/PickupScreen';
