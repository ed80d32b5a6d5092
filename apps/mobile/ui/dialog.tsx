import { type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from './banner';
import { Button, type ButtonProps } from './button';
import { useCanShowDialog } from './can-show-dialog';
import { useFieldInView } from './field-in-view';
import { Stack } from './layout';
import { Slip } from './slip';
import { Text } from './text';
import { themedStyles, useTheme } from './theme';
import { space } from './tokens';

interface DialogProps {
  visible: boolean;
  title: string;
  message?: string | undefined;
  /** Called by the closing button, Escape and Android's back. */
  onClose: () => void;
  /** "Cancel" beside a `confirm`, otherwise "Close". */
  closeLabel?: string | undefined;
  /** The dialog's main button; primary unless it says otherwise. */
  confirm?: ButtonProps | undefined;
  /** Why the last try failed. */
  error?: string | undefined;
  children?: ReactNode;
}

export function Dialog({ visible, ...dialog }: DialogProps): ReactNode {
  return visible ? <OpenDialog {...dialog} /> : null;
}

function OpenDialog({
  title,
  message,
  onClose,
  closeLabel,
  confirm,
  error,
  children,
}: Omit<DialogProps, 'visible'>): ReactNode {
  const { t } = useTranslation();
  const theme = useTheme();
  const styles = themed(theme);
  const { top, bottom } = useSafeAreaInsets();
  const scroller = useRef<ScrollView>(null);
  const sheet = useRef<View>(null);
  const fieldInView = useFieldInView(scroller, sheet);
  if (!useCanShowDialog()) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      animationType={theme.reducedMotion ? 'none' : 'fade'}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.scrim}>
        <ScrollView
          ref={scroller}
          {...fieldInView}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.centre}
        >
          <View
            ref={sheet}
            collapsable={false}
            style={[styles.sheet, { paddingTop: top, paddingBottom: bottom }]}
          >
            <Slip gap="lg">
              <Text variant="heading">{title}</Text>
              {message ? <Text>{message}</Text> : null}
              {children}
              <Banner kind="error" message={error} />
              <Stack gap="sm">
                {confirm && <Button variant="primary" {...confirm} />}
                <Button label={closeLabel ?? t(confirm ? 'cancel' : 'close')} onPress={onClose} />
              </Stack>
            </Slip>
          </View>
        </ScrollView>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const themed = themedStyles(({ colors, cramped, textScale }) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: cramped ? space.sm : space.lg,
  },
  sheet: { width: '100%', maxWidth: 480 * textScale },
}));
