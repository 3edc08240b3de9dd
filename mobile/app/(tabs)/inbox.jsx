export { default } from '../../components/provider/InboxScreen';
