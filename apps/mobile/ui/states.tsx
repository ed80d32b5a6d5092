import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSpokenAlert } from './announcer';
import { Button } from './button';
import { Icon } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { space } from './tokens';

interface EmptyStateProps {
  /** A drawing from `ui/pictures`, or a large Icon. */
  picture?: ReactNode;
  title: string;
  /** What to do next. */
  message?: string | undefined;
  children?: ReactNode;
}

export function EmptyState({ picture, title, message, children }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.state}>
      {picture}
      <Text variant="heading" align="center">
        {title}
      </Text>
      {message ? (
        <Text tone="faded" align="center" style={styles.message}>
          {message}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

export function LoadingState({ label }: { label?: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <View role="status" style={styles.state}>
      <Spinner />
      <Text tone="faded" align="center">
        {label ?? t('loading')}
      </Text>
    </View>
  );
}

interface ErrorStateProps {
  title?: string;
  message?: string | undefined;
  onRetry?: (() => void) | undefined;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps): ReactNode {
  const { t } = useTranslation();
  const cause = message ?? t('failed.message');
  useSpokenAlert(cause);
  return (
    <View role="alert" style={styles.fill}>
      <EmptyState
        picture={<Icon icon={CloudAlert} tone="red" size="large" />}
        title={title ?? t('failed.title')}
        message={cause}
      >
        {onRetry && <Button icon={RotateCw} label={t('retry')} onPress={onRetry} />}
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.xl,
  },
  message: { paddingHorizontal: space.sm },
});
