import '@expo/metro-runtime';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { createDatabase } from '@/database/create-database';
import { DATABASE_NAME } from '@/services/create-services';
import { registerApp } from '@/shell/register-app';
import { createDevServices } from './create-dev-services';

const DEV_SERVER_PORT = 3000;

/** The dev server runs on the host that serves Metro. An exported build is served by the backend itself. */
function getApiUrl(): string {
  if (!__DEV__) return '';
  const hostname =
    Platform.OS === 'web' ? location.hostname : new URL(`http://${Constants.expoConfig?.hostUri}`).hostname;
  return `http://${hostname}:${DEV_SERVER_PORT}`;
}

registerApp(() =>
  createDevServices(process.env.EXPO_PUBLIC_API_URL ?? getApiUrl(), createDatabase(DATABASE_NAME)),
);
