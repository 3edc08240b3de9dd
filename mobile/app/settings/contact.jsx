export { default } from '../../components/profile/NewContactScreen';
