export { default } from '../../components/reputation/ProviderScreen';
