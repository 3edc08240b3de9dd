export { default } from '../../components/profile/DeletionScreen';
