import type {ReactElement, Ref} from 'react';
import {ScrollView, type ScrollViewProps} from 'react-native';

/** A scroll view for content that may hold fields and buttons. */
export function ScrollArea(
  props: ScrollViewProps & {ref?: Ref<ScrollView>},
): ReactElement {
  return <ScrollView keyboardShouldPersistTaps="handled" {...props} />;
}
