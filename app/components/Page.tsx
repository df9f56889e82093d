import type {FC} from 'react';
import {ScrollView, type ScrollViewProps, StyleSheet} from 'react-native';

const sheet = StyleSheet.create({content: {flexGrow: 1, paddingBottom: 24}});

/** Content that scrolls when it overflows. */
export const Page: FC<ScrollViewProps> = props => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={sheet.content}
    {...props}
  />
);
