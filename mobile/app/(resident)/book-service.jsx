export { default } from '../../components/services/BookServiceScreen';
