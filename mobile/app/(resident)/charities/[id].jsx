export { default } from '../../../components/rewards/CharityScreen';
