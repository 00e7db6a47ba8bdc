import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export type ThemePreference = 'system' | 'light' | 'dark';

interface ThemePreferenceState {
  themePreference: ThemePreference;
  setThemePreference: (themePreference: ThemePreference) => void;
}

/** A setting of the device, not of an account: it survives sign-out. */
export const useThemePreference = create<ThemePreferenceState>()(
  persist(
    (setState) => ({
      themePreference: 'system',
      setThemePreference: (themePreference) => setState({ themePreference }),
    }),
    { name: 'themePreference', storage: createJSONStorage(() => AsyncStorage) },
  ),
);
