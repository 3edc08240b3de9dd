export { default } from '../../components/profile/SignInSettingsScreen';
