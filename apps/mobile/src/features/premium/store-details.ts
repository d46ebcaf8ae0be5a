import { Platform } from 'react-native';

export const STORE_NAME = Platform.select({
  ios: 'the App Store',
  android: 'Google Play',
  default: 'the store',
});

const STANDARD_TERMS_URL =
  Platform.OS === 'ios'
    ? 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/'
    : 'https://play.google.com/about/play-terms/';

export const TERMS_URL = process.env.EXPO_PUBLIC_TERMS_URL || STANDARD_TERMS_URL;
