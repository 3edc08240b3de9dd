export { default } from '../../components/home/ActivityScreen';
