import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { PinPad } from './PinPad';
import { StreetMap } from './StreetMap';

// Android's map crashes without a Google key.
export const HAS_STREETS = Platform.OS === 'ios' || Boolean(Constants.expoConfig?.extra?.hasMapsKey);

export const PinMap = HAS_STREETS ? StreetMap : PinPad;
