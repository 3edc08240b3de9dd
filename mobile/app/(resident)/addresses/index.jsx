export { default } from '../../../components/addresses/AddressesScreen';
