export { default } from '../../components/rewards/VouchersScreen';
