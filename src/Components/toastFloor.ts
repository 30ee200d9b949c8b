import {NavigationContext} from '@react-navigation/native';
import {useContext, useEffect, useRef} from 'react';
import type {LayoutChangeEvent} from 'react-native';
import {createSignal} from '../lib/signal';

/** How far down the window the content of the screen in front ends. Its footer, tabs or keyboard lie below. */
export const toastFloor = createSignal<number | null>(null);

/** Returns the `onLayout` of a screen's content. */
export function useToastFloor(): (event: LayoutChangeEvent) => void {
  // The recovery screen stands outside the navigator.
  const navigation = useContext(NavigationContext);
  const floor = useRef<number>(null);
  useEffect(
    () =>
      navigation?.addListener('focus', () =>
        toastFloor.set(floor.current ?? toastFloor.get()),
      ),
    [navigation],
  );
  return ({nativeEvent: {layout}}) => {
    floor.current = layout.y + layout.height;
    if (navigation?.isFocused() ?? true) {
      toastFloor.set(floor.current);
    }
  };
}
