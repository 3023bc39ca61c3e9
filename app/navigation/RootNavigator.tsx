import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { PointsAwardHost } from '../components/Points/PointsAwardHost';
import { colors } from '../constants/theme';
import { useAccessLevel } from '../hooks/account/useAccessLevel';
import { LaunchScreen } from '../screens/LaunchScreen';
import { createLinkingOptions } from './linking';
import { StackNavigator } from './StackNavigator';

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary: colors.brand, background: colors.page },
};

export function RootNavigator() {
  const { t } = useTranslation();
  const accessLevel = useAccessLevel();
  if (!accessLevel) return <LaunchScreen />;

  return (
    // The key discards the history when the access level changes.
    <NavigationContainer
      key={accessLevel}
      theme={NAVIGATION_THEME}
      linking={createLinkingOptions(accessLevel)}
      documentTitle={{ formatter: () => t('common.appName') }}
    >
      <StackNavigator accessLevel={accessLevel} />
      {accessLevel === 'member' && <PointsAwardHost />}
    </NavigationContainer>
  );
}
