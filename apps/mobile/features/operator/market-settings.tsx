import { Redirect, router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { CoinSetting } from './coin-setting';
import { LogoSetting } from './logo-setting';
import { PlaceSetting } from './place-setting';
import { PricesSetting } from './prices-setting';
import { SETTINGS, WizardStep } from './setting-screen';
import { ShareSlip } from './share-screen';
import { ContactSetting, LanguageSetting, NameSetting, PrivacySetting } from './text-settings';

/** In the wizard's order. */
const FIRST_SETTINGS = {
  name: NameSetting,
  logo: LogoSetting,
  language: LanguageSetting,
  place: PlaceSetting,
  contact: ContactSetting,
  prices: PricesSetting,
};
const STEPS = Object.values(FIRST_SETTINGS);
const BY_NAME = new Map(
  Object.entries({ ...FIRST_SETTINGS, privacy: PrivacySetting, coin: CoinSetting }),
);

export function OneSettingScreen(): ReactNode {
  const Setting = BY_NAME.get(useLocalSearchParams<{ id: string }>().id);
  return Setting ? <Setting /> : <Redirect href={SETTINGS} />;
}

/** Each step saves as it goes and can be passed over, so leaving halfway loses nothing. */
export function WizardScreen(): ReactNode {
  const { t } = useTranslation('operator', { keyPrefix: 'wizard' });
  const [at, goTo] = useState(0);
  const back = at > 0 ? () => goTo(at - 1) : undefined;
  const Setting = STEPS[at];
  if (Setting) {
    return (
      <WizardStep value={{ number: at + 1, count: STEPS.length, back, next: () => goTo(at + 1) }}>
        <Setting />
      </WizardStep>
    );
  }
  const finish = () => router.replace('/operator');
  return (
    <Screen
      title={t('done')}
      subtitle={t('later')}
      back={back}
      actions={<Button variant="primary" label={t('finish')} onPress={finish} />}
    >
      <ShareSlip />
    </Screen>
  );
}
