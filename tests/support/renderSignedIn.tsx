import 'react-native-gesture-handler/jestSetup';
import {NavigationContext} from '@react-navigation/native';
import {configureStore} from '@reduxjs/toolkit';
import {render} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import {I18nextProvider} from 'react-i18next';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {createDevice} from '../../dev/standIns/device';
import {
  DependenciesContext,
  WorkspaceContext,
} from '../../src/context/contexts';
import {createI18n} from '../../src/i18n';

const never = () => () => {};
const STOPPED_CLOCK = {now: () => 0, timeZone: () => 'UTC', after: never};
const IN_FRONT = {isFocused: () => true, addListener: never};
const NO_INSETS = {top: 0, right: 0, bottom: 0, left: 0};

/** Renders part of the app, with no map, over just the state and services that it uses. Returns a way to change that state. */
export function renderSignedIn(
  part: ReactElement,
  state: object,
  workspace = {},
  clock = STOPPED_CLOCK,
) {
  const store = configureStore({
    reducer: (before = state, {change}) => ({...before, ...change}),
    middleware: () => [],
  });
  const {ports} = createDevice(clock);
  render(
    <DependenciesContext value={{ports, views: {RouteMap: null}}}>
      <I18nextProvider i18n={createI18n('en')}>
        <SafeAreaInsetsContext value={NO_INSETS}>
          <NavigationContext value={IN_FRONT}>
            <WorkspaceContext value={workspace}>
              <Provider store={store}>{part}</Provider>
            </WorkspaceContext>
          </NavigationContext>
        </SafeAreaInsetsContext>
      </I18nextProvider>
    </DependenciesContext>,
  );
  return (change: object) => {
    store.dispatch({type: 'changed', change});
  };
}
