import {createContext, type FC, type ReactNode, useContext} from 'react';
import {Modal, ScrollView, StyleSheet, View} from 'react-native';
import {common} from '../../locale/messages';
import {useText} from '../../locale/text';
import {GUTTER, RADIUS, themedSheet} from '../../theme';
import {Button} from '../Button';
import {Text} from '../Text';
import {Touchable} from '../Touchable';

interface DialogProps {
  title: string;
  onDismiss: () => void;
  /** Left out, there is a lone Cancel. */
  buttons?: ReactNode;
  children?: ReactNode;
}

/** Once the dialog has been answered: what to call when it has left the screen. */
export const OnDialogGone = createContext<(() => void) | undefined>(undefined);

const useSheet = themedSheet(({colors}) => ({
  scrim: {
    flex: 1,
    justifyContent: 'center',
    alignItems: 'center',
    padding: 20,
    backgroundColor: colors.scrim,
  },
  dialog: {
    width: '100%',
    maxWidth: 420,
    maxHeight: '85%',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.background,
  },
  title: {padding: GUTTER, paddingBottom: 8},
  buttons: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 8,
    padding: 12,
  },
}));

/** Drawn by the app, since the system's alerts cannot turn red at night. */
export const Dialog: FC<DialogProps> = ({
  title,
  onDismiss,
  buttons,
  children,
}) => {
  const sheet = useSheet();
  const text = useText();
  const onGone = useContext(OnDialogGone);
  return (
    <Modal
      visible={!onGone}
      onDismiss={onGone}
      transparent
      statusBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onDismiss}>
      <View style={sheet.scrim}>
        <Touchable
          aria-hidden
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={onDismiss}
        />
        <View style={sheet.dialog}>
          <Text variant="heading" style={sheet.title}>
            {title}
          </Text>
          <ScrollView keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
          <View style={sheet.buttons}>
            {buttons ?? (
              <Button
                variant="plain"
                label={text(common.cancel)}
                onPress={onDismiss}
              />
            )}
          </View>
        </View>
      </View>
    </Modal>
  );
};
