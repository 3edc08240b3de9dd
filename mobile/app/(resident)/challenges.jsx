export { default } from '../../components/challenges/ChallengesScreen';
