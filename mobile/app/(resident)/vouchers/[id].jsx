export { default } from '../../../components/rewards/VoucherScreen';
