import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSpokenAlert } from './announcer';
import { Button } from './button';
import { type Glyph, Icon } from './icon';
import { Spinner } from './spinner';
import { Text } from './text';
import { themedStyles, useStyles } from './theme';
import { sizes, space } from './tokens';

interface EmptyStateProps {
  /** A drawing from `ui/pictures`. */
  picture?: ReactNode;
  /** In place of a drawing. */
  icon?: Glyph;
  title: string;
  /** What to do next. */
  message?: string | undefined;
  children?: ReactNode;
}

export function EmptyState({
  picture,
  icon,
  title,
  message,
  children,
}: EmptyStateProps): ReactNode {
  const styles = useStyles(themed);
  return (
    <View style={styles.state}>
      {picture}
      {icon && (
        <View style={styles.disc}>
          <Icon icon={icon} tone="onDigits" size="large" />
        </View>
      )}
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
  const styles = useStyles(themed);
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
  message?: string | undefined;
  onRetry?: (() => void) | undefined;
}

export function ErrorState({ message, onRetry }: ErrorStateProps): ReactNode {
  const styles = useStyles(themed);
  const { t } = useTranslation();
  const cause = message ?? t('failed.message');
  useSpokenAlert(cause);
  return (
    <View role="alert" style={styles.fill}>
      <EmptyState icon={CloudAlert} title={t('failed.title')} message={cause}>
        {onRetry && <Button icon={RotateCw} label={t('retry')} onPress={onRetry} />}
      </EmptyState>
    </View>
  );
}

const themed = themedStyles(({ colors }) => ({
  disc: {
    padding: space.xl,
    borderRadius: 99,
    borderWidth: sizes.stroke,
    borderColor: colors.onDigits,
    backgroundColor: colors.digits,
  },
  fill: { flexGrow: 1 },
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.xl,
  },
  message: { paddingHorizontal: space.sm },
}));
