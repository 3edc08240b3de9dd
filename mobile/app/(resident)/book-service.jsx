export { default } from '../../components/requests/NewRequestScreen';
