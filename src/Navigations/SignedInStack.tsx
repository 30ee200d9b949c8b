import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import type {ReactElement} from 'react';
import {CompletionScreen} from '../Screens/Completion/CompletionScreen';
import {ThreadScreen} from '../Screens/Messages/ThreadScreen';
import {ProofScreen} from '../Screens/Proof/ProofScreen';
import {RouteScreen} from '../Screens/Route/RouteScreen';
import {ConsentScreen} from '../Screens/Sharing/ConsentScreen';
import {SharingHost} from '../Screens/Sharing/SharingHost';
import {SigningScreen} from '../Screens/Signing/SigningScreen';
import {StopScreen} from '../Screens/Stop/StopScreen';
import {useNavigationTheme, useStackOptions} from './navigationLook';
import type {SignedInParams} from './params';
import {Tabs} from './Tabs';

const Stack = createStackNavigator<SignedInParams>();

export function SignedInStack(): ReactElement {
  return (
    <NavigationContainer
      theme={useNavigationTheme()}
      documentTitle={{enabled: false}}>
      <Stack.Navigator screenOptions={useStackOptions()}>
        <Stack.Screen name="Tabs" component={Tabs} />
        <Stack.Screen name="Route" component={RouteScreen} />
        <Stack.Screen name="Stop" component={StopScreen} />
        <Stack.Screen name="Completion" component={CompletionScreen} />
        <Stack.Screen
          name="Signing"
          component={SigningScreen}
          // A stroke that starts at the edge must not swipe the screen away.
          options={{gestureEnabled: false}}
        />
        <Stack.Screen name="Proof" component={ProofScreen} />
        <Stack.Screen name="Thread" component={ThreadScreen} />
        <Stack.Screen name="Consent" component={ConsentScreen} />
      </Stack.Navigator>
      <SharingHost />
    </NavigationContainer>
  );
}
