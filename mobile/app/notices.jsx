export { default } from '../components/notices/NoticesScreen';
