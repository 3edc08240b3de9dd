export { default } from '../../components/impact/ImpactScreen';
