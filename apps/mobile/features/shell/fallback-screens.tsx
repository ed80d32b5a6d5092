import { type ErrorBoundaryProps, router } from 'expo-router';
import House from 'lucide-react-native/icons/house';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/ui/button';
import { restartApp } from '@/ui/page';
import { Screen } from '@/ui/screen';
import { EmptyState, ErrorState } from '@/ui/states';
import { space } from '@/ui/tokens';
import { AppRoot } from './app-root';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  const goHome = () => router.replace('/');
  return (
    <Screen
      title={t('appName')}
      actions={<Button variant="primary" icon={House} label={t('goHome')} onPress={goHome} />}
    >
      <EmptyState icon={SearchX} title={t('notFound.title')} message={t('notFound.message')} />
    </Screen>
  );
}

/** Stands in for the whole app after an error in drawing it, so it brings its own root. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { t } = useTranslation();
  return (
    <AppRoot>
      <ScrollView role="main" contentContainerStyle={styles.page}>
        <ErrorState message={t('crashed')} onRetry={() => restartApp(retry)} />
      </ScrollView>
    </AppRoot>
  );
}

const styles = StyleSheet.create({ page: { flexGrow: 1, padding: space.lg } });
