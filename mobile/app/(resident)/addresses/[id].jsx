export { default } from '../../../components/addresses/AddressScreen';
