import type {FC, Ref} from 'react';
import {ScrollView, type ScrollViewProps, StyleSheet} from 'react-native';

const sheet = StyleSheet.create({content: {flexGrow: 1, paddingBottom: 24}});

interface PageProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
}

/** Content that scrolls when it overflows. */
export const Page: FC<PageProps> = props => (
  <ScrollView
    keyboardShouldPersistTaps="handled"
    contentContainerStyle={sheet.content}
    {...props}
  />
);
