import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import type { Theme as NavigationTheme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useContext } from 'react';
import type { ReactElement } from 'react';
import { Button } from '../components/Button';
import { ColorScheme } from '../components/themed';
import { THEMES, TYPE } from '../helpers/theme';
import type { Theme } from '../helpers/theme';
import { useAppSelector } from '../reducers/hooks';
import { selectEdition, selectSettings } from '../reducers/settings';
import { selectIsOpen } from '../reducers/storage';
import { BattleSetupScreen } from './BattleSetupScreen';
import { EditionPickerScreen } from './EditionPickerScreen';
import { LossOrderScreen } from './LossOrderScreen';
import { ResultsScreen } from './ResultsScreen';
import type { Routes } from './routes';
import { SettingsScreen } from './SettingsScreen';
import { TechnologyScreen } from './TechnologyScreen';

const Stack = createNativeStackNavigator<Routes>();

/** Dark in both schemes, like the header: iOS 26 picks its back button's colours by that. */
function navigationTheme({ ground, header, onBand }: Theme): NavigationTheme {
  return {
    ...DarkTheme,
    colors: {
      ...DarkTheme.colors,
      background: ground,
      card: header,
      border: header,
      text: onBand,
      primary: onBand,
    },
  };
}

const NAVIGATION_THEMES = {
  light: navigationTheme(THEMES.light),
  dark: navigationTheme(THEMES.dark),
};

function headerButton(label: string, onPress: () => void): () => ReactElement {
  return () => <Button testID="header-button" variant="header" label={label} onPress={onPress} />;
}

export function Navigator(): ReactElement | null {
  const scheme = useContext(ColorScheme);
  const isOpen = useAppSelector(selectIsOpen);
  const onboarded = useAppSelector(state => selectSettings(state).onboarded);
  const edition = useAppSelector(selectEdition);
  if (!isOpen) {
    return null;
  }
  return (
    <NavigationContainer theme={NAVIGATION_THEMES[scheme]}>
      <Stack.Navigator
        initialRouteName={onboarded ? 'BattleSetup' : 'EditionPicker'}
        screenOptions={{
          statusBarStyle: 'light',
          headerTitleStyle: TYPE.title,
          headerShadowVisible: false,
          headerBackButtonDisplayMode: 'minimal',
          // iOS 26 would put the white buttons on light glass.
          headerRightBackgroundVisible: false,
          headerLeftBackgroundVisible: false,
        }}
      >
        <Stack.Screen
          name="EditionPicker"
          component={EditionPickerScreen}
          options={{ title: 'Battle Odds' }}
        />
        <Stack.Screen
          name="BattleSetup"
          component={BattleSetupScreen}
          options={({ navigation }) => ({
            title: edition.name,
            headerRight: headerButton('Settings', () => navigation.navigate('Settings')),
          })}
        />
        <Stack.Screen
          name="LossOrder"
          component={LossOrderScreen}
          options={({ navigation }) => ({
            title: 'Loss order',
            presentation: 'modal',
            // Dragging a row down must not pull the sheet shut.
            gestureEnabled: false,
            headerBackVisible: false,
            headerLeft: () => null,
            headerRight: headerButton('Cancel', () => navigation.goBack()),
          })}
        />
        <Stack.Screen name="Technology" component={TechnologyScreen} />
        <Stack.Screen
          name="Results"
          component={ResultsScreen}
          // On iOS 26 a swipe anywhere goes back, which would take over a drag along a plot.
          options={{ fullScreenGestureEnabled: false }}
        />
        <Stack.Screen name="Settings" component={SettingsScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
