export { default } from '../../../components/requests/EditRequestScreen';
