import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import { Fragment } from 'react';
import { AppFrame } from '../components/app-frame';
import { i18n } from '../i18n/translate';
import { navigationRef } from '../navigation';

const Stack = createNativeStackNavigator();

/** Renders a component as a screen that can be left with `goBack`. */
export function renderScreen(
  element,
  { locale = 'en', wrapper = Fragment } = {},
) {
  void i18n.changeLanguage(locale);
  return render(
    <AppFrame>
      <NavigationContainer
        ref={navigationRef}
        initialState={{ routes: [{ name: 'Before' }, { name: 'Subject' }] }}
      >
        <Stack.Navigator>
          <Stack.Screen name="Before">{() => null}</Stack.Screen>
          <Stack.Screen name="Subject">{() => element}</Stack.Screen>
        </Stack.Navigator>
      </NavigationContainer>
    </AppFrame>,
    { wrapper },
  );
}
