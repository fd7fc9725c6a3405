import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../api/types';

type ThemePreference = 'light' | 'dark' | 'system';
export type LanguagePreference = Language | 'system';

interface PreferencesState {
  theme: ThemePreference;
  language: LanguagePreference;
}

const initialState: PreferencesState = { theme: 'system', language: 'system' };

export const devicePreferencesSlice = createSlice({
  name: 'devicePreferences',
  initialState,
  reducers: {
    themeSelected(state, action: PayloadAction<ThemePreference>) {
      state.theme = action.payload;
    },
    languageSelected(state, action: PayloadAction<LanguagePreference>) {
      state.language = action.payload;
    },
  },
});

export const { languageSelected, themeSelected } = devicePreferencesSlice.actions;
