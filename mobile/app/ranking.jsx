export { default } from '../components/quotes/RankingScreen';
