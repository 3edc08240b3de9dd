export { default } from '../../../../components/messages/ThreadScreen';
