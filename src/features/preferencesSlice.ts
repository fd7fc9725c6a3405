import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Language } from '../api/types';

export type ThemePreference = 'light' | 'dark' | 'system';
export type LanguagePreference = Language | 'system';

interface PreferencesState {
  theme: ThemePreference;
  language: LanguagePreference;
}

const initialState: PreferencesState = { theme: 'system', language: 'system' };

export const preferencesSlice = createSlice({
  name: 'preferences',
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

export const { languageSelected, themeSelected } = preferencesSlice.actions;
