import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { useColorScheme } from 'react-native';

import { useAdapters } from './AdaptersContext';
import { COLORS } from '../../constants/colors';
import { useAppSelector } from '../../services/store/hooks';
import { selectSettings } from '../../services/store/userData/userDataSelectors';
import { ColorSchemeContext } from '../ui/theme';

export function AppTheme({ children }: { children: ReactNode }): ReactNode {
  const { appearance } = useAdapters();
  const theme = useAppSelector((state) => selectSettings(state).theme);
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = theme === 'system' ? systemScheme : theme;

  useEffect(() => {
    appearance.applyTheme(theme, COLORS[scheme].background);
  }, [appearance, scheme, theme]);

  return (
    <ColorSchemeContext value={scheme}>
      {children}
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
    </ColorSchemeContext>
  );
}
