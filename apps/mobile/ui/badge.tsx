import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Figure } from './text';
import { themedStyles, useStyles } from './theme';
import { space } from './tokens';
import { typeStyle } from './typography';

const MOST = 99;

/** A count of new things; nothing at zero. */
export function Badge({ count = 0 }: { count?: number | undefined }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles(themed);
  if (count === 0) return null;
  return (
    <View accessible role="img" aria-label={t('newCount', { count })} style={styles.badge}>
      <Figure tone="paper" align="center" style={styles.count}>
        {count > MOST ? `${MOST}+` : count}
      </Figure>
    </View>
  );
}

const themed = themedStyles(({ colors }) => ({
  badge: {
    minWidth: 21,
    paddingHorizontal: space.xs,
    borderRadius: 11,
    backgroundColor: colors.red,
  },
  count: typeStyle('caption', 1),
}));
