import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LanguageChoice } from '@/market/fields/language-choice';
import { setTextSize, useTextSize } from '@/platform/text-size';
import { Choice } from '@/ui/choice';
import { Screen } from '@/ui/screen';
import { Slip } from '@/ui/slip';
import { TEXT_SIZES, type TextSize } from '@/ui/tokens';

const SIZE_NAMES = {
  1: 'normal',
  1.25: 'large',
  1.5: 'larger',
  2: 'largest',
} as const satisfies Record<TextSize, string>;

export function DisplayScreen(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'display' });
  const options = TEXT_SIZES.map((value) => ({ value, label: t(SIZE_NAMES[value]) }));
  return (
    <Screen title={t('title')} back="/profile">
      <Slip>
        <LanguageChoice />
      </Slip>
      <Slip>
        <Choice
          label={t('textSize')}
          hint={t('about')}
          layout="rows"
          options={options}
          value={useTextSize()}
          onChange={setTextSize}
        />
      </Slip>
    </Screen>
  );
}
