import Star from 'lucide-react-native/icons/star';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Field, type FieldProps } from './field';
import { Icon } from './icon';
import { Touchable } from './touchable';

const STARS = [1, 2, 3, 4, 5];

function OneStar({ lit, size }: { lit: boolean; size: 'small' | 'large' }): ReactNode {
  return (
    <Icon icon={Star} size={size} tone={lit ? 'ink' : 'rule'} fill={lit ? 'digits' : undefined} />
  );
}

/** A rating to the nearest star. Show an average's figure beside it. */
export function Stars({ value }: { value: number }): ReactNode {
  const { t } = useTranslation();
  const label = t('starsOutOfFive', { stars: Math.round(value * 10) / 10 });
  return (
    <View accessible role="img" aria-label={label} style={styles.shown}>
      {STARS.map((star) => (
        <OneStar key={star} size="small" lit={star <= Math.round(value)} />
      ))}
    </View>
  );
}

interface StarsInputProps extends FieldProps {
  value: number | undefined;
  onChange: (stars: number) => void;
}

/** Five radio buttons, named "1 star" to "5 stars". */
export function StarsInput({ value = 0, onChange, ...field }: StarsInputProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Field {...field}>
      <View role="radiogroup" aria-label={field.label} style={styles.input}>
        {STARS.map((star) => (
          <Touchable
            key={star}
            role="radio"
            aria-checked={star === value}
            aria-label={t('stars', { count: star })}
            onPress={() => onChange(star)}
            style={styles.star}
          >
            <OneStar size="large" lit={star <= value} />
          </Touchable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  shown: { flexDirection: 'row', gap: 1 },
  input: { flexDirection: 'row' },
  star: { flex: 1, minHeight: 56, alignItems: 'center', justifyContent: 'center' },
});
