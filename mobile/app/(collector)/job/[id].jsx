export { default } from '../../../components/collector/JobScreen';
