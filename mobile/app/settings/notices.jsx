export { default } from '../../components/profile/NoticeChoicesScreen';
