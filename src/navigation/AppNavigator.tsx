import { DarkTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { GroupSessionProvider } from '../context/GroupSessionProvider';
import { useSettings } from '../context/SettingsContext';
import OnboardingScreen from '../screens/OnboardingScreen';
import { colors } from '../theme';
import { AppEffects } from './AppEffects';
import { StackNavigator } from './StackNavigator';

const NAVIGATION_THEME: Theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.screenBackground, card: colors.cardBackground },
};

export function AppNavigator(): ReactElement {
  const { settings } = useSettings();
  const [isReady, setIsReady] = useState(false);

  if (settings.onboardingStep !== 'complete') {
    return <OnboardingScreen />;
  }
  return (
    <GroupSessionProvider>
      <NavigationContainer
        theme={NAVIGATION_THEME}
        documentTitle={{ enabled: false }}
        onReady={() => setIsReady(true)}
      >
        <StackNavigator />
        {isReady && <AppEffects />}
      </NavigationContainer>
    </GroupSessionProvider>
  );
}
