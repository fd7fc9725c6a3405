import { createContext, useContext, useMemo, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { useAppSelector } from '../store/hooks';
import { darkColors, lightColors, type Colors } from './colors';

const IsDarkContext = createContext(false);

export function ThemeProvider({ children }: PropsWithChildren) {
  const preference = useAppSelector(state => state.preferences.theme);
  const deviceColorScheme = useColorScheme();
  const isDark = (preference === 'system' ? deviceColorScheme : preference) === 'dark';
  return (
    <IsDarkContext value={isDark}>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      {children}
    </IsDarkContext>
  );
}

export function useIsDark(): boolean {
  return useContext(IsDarkContext);
}

export function useColors(): Colors {
  return useIsDark() ? darkColors : lightColors;
}

/** Builds a component's style sheet from the active colours, once per theme. */
export function useStyles<Styles>(createStyles: (colors: Colors) => Styles): Styles {
  const colors = useColors();
  return useMemo(() => createStyles(colors), [createStyles, colors]);
}
