export { default } from '../../components/profile/WorkAreaScreen';
