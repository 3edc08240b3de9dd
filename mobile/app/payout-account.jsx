export { default } from '../components/wallet/PayoutAccountScreen';
