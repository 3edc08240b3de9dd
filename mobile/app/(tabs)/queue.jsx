export { default } from '../../components/collector/QueueScreen';
