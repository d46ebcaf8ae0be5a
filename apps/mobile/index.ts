import '@expo/metro-runtime';
import { createServices } from '@/services/create-services';
import { registerApp } from '@/shell/register-app';

registerApp(() =>
  createServices({ apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '', createEntitlementService: () => null }),
);
