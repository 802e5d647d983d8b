import { createContext, type ReactElement, type ReactNode, useContext } from 'react';
import { useColorScheme } from 'react-native';

import { darkTheme, lightTheme, type Theme } from './themes';

const ThemeContext = createContext<Theme>(lightTheme);

interface ThemeProviderProps {
  appearance: 'system' | 'light' | 'dark';
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return <ThemeContext value={scheme === 'dark' ? darkTheme : lightTheme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
