import { getDefaultUnits } from '@lawn/agronomy';
import type { Climate, Units } from '@lawn/contract';
import type { Database } from '@nozbe/watermelondb';
import { getLocales } from 'expo-localization';
import type { Observable } from 'rxjs';
import { getPreference, observePreference, updatePreference, type Preference } from './preferences';

export interface Settings {
  units: Units;
  /** Onboarding ends with the user's consent to send photos and questions to the backend. */
  onboardingDone: boolean;
  country: string | null;
  subdivision: string | null;
  climate: Climate | null;
  activeLawnId: string | null;
  businessName: string;
  remindersEnabled: boolean;
  /** The third-party chat provider that the user has agreed to. */
  acceptedChatProvider: string | null;
}

export const SETTINGS: Preference<Settings> = {
  key: 'settings',
  getDefaults() {
    // A locale's region may also be a numeric area, as in "es-419".
    const country = getLocales()[0]?.regionCode?.match(/^[A-Z]{2}$/)?.[0];
    return {
      units: getDefaultUnits(country),
      onboardingDone: false,
      country: country ?? null,
      subdivision: null,
      climate: null,
      activeLawnId: null,
      businessName: '',
      remindersEnabled: false,
      acceptedChatProvider: null,
    };
  },
};

export function getSettings(database: Database): Promise<Settings> {
  return getPreference(database, SETTINGS);
}

export function observeSettings(database: Database): Observable<Settings> {
  return observePreference(database, SETTINGS);
}

export function updateSettings(database: Database, changes: Partial<Settings>): Promise<void> {
  return updatePreference(database, SETTINGS, changes);
}
