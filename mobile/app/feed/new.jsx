export { default } from '../../components/feed/NewPostScreen';
