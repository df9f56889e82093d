import {type FC, type ReactNode, useRef, useState} from 'react';
import {KeyboardAvoidingView, Platform, StyleSheet, View} from 'react-native';

interface KeyboardRoomProps {
  children: ReactNode;
}

const sheet = StyleSheet.create({fill: {flex: 1}});

/** Keeps a screen above the iOS keyboard. Android shrinks the window itself. */
export const KeyboardRoom: FC<KeyboardRoomProps> = ({children}) => {
  const view = useRef<View>(null);
  const [topOffset, setTopOffset] = useState(0);
  return (
    <View
      ref={view}
      style={sheet.fill}
      onLayout={() =>
        view.current?.measureInWindow((_, top) => setTopOffset(top))
      }>
      <KeyboardAvoidingView
        behavior={Platform.OS === 'ios' ? 'padding' : undefined}
        keyboardVerticalOffset={topOffset}
        style={sheet.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
};
