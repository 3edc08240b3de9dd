export { default } from '../../components/quotes/ProviderScreen';
