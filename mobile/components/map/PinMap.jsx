import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { PinPad } from './PinPad';
import { StreetMap } from './StreetMap';

// Android's map crashes without a Google key.
const canShowStreets = Platform.OS === 'ios' || Constants.expoConfig?.extra?.hasMapsKey;

export const PinMap = canShowStreets ? StreetMap : PinPad;
