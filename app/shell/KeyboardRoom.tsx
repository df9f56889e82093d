import type {FC, ReactNode} from 'react';
import {KeyboardAvoidingView, Platform, StyleSheet} from 'react-native';
import {useSafeAreaFrame} from 'react-native-safe-area-context';

interface KeyboardRoomProps {
  children: ReactNode;
}

const sheet = StyleSheet.create({fill: {flex: 1}});

/** Keeps a screen above the iOS keyboard. On Android, navigation shrinks the screen itself. */
export const KeyboardRoom: FC<KeyboardRoomProps> = ({children}) => (
  <KeyboardAvoidingView
    behavior={Platform.OS === 'ios' ? 'padding' : undefined}
    // The top bar's foot. Unlike a place in the window, it holds while a modal slides in.
    keyboardVerticalOffset={useSafeAreaFrame().y}
    style={sheet.fill}>
    {children}
  </KeyboardAvoidingView>
);
