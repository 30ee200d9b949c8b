import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import type {ReactElement} from 'react';
import {CodeScreen} from '../Screens/SignIn/CodeScreen';
import {EmailScreen} from '../Screens/SignIn/EmailScreen';
import {useNavigationTheme, useStackOptions} from './navigationLook';
import type {SignedOutParams} from './params';

const Stack = createStackNavigator<SignedOutParams>();

export function SignedOutStack(): ReactElement {
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      documentTitle={{enabled: false}}>
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="Email" component={EmailScreen} />
        <Stack.Screen name="Code" component={CodeScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
