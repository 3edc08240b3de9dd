import { loadAsync } from 'expo-font';
import { fonts } from './fonts';

export const loadFonts = () =>
  loadAsync({
    [fonts.regular]: require('@expo-google-fonts/readex-pro/400Regular/ReadexPro_400Regular.ttf'),
    [fonts.medium]: require('@expo-google-fonts/readex-pro/500Medium/ReadexPro_500Medium.ttf'),
    [fonts.bold]: require('@expo-google-fonts/readex-pro/600SemiBold/ReadexPro_600SemiBold.ttf'),
    [fonts.icons]: require('@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf'),
  });
