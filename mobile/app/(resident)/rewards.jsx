export { default } from '../../components/rewards/RewardsScreen';
