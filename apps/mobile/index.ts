import '@expo/metro-runtime';
import { createServices } from '@/services/create-services';
import { createEntitlementService } from '@/services/entitlement/create-entitlement-service';
import { registerApp } from '@/shell/register-app';

registerApp(() =>
  createServices({ apiUrl: process.env.EXPO_PUBLIC_API_URL ?? '', createEntitlementService }),
);
