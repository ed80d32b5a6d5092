import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { setLanguage, useLanguage } from '@/i18n/language';
import { LANGUAGE_OPTIONS } from '@/i18n/languages';
import { Choice } from '@/ui/choice';

export function LanguageChoice({ hideLabel }: { hideLabel?: boolean }): ReactNode {
  const { t } = useTranslation('signIn');
  const { code } = useLanguage();
  const [failed, setFailed] = useState(false);
  const choose = (next: string) =>
    setLanguage(next).then(
      () => setFailed(false),
      () => setFailed(true),
    );
  return (
    <Choice
      label={t('language')}
      hideLabel={hideLabel}
      options={LANGUAGE_OPTIONS}
      value={code}
      onChange={choose}
      error={failed ? t('languageFailed') : undefined}
    />
  );
}
