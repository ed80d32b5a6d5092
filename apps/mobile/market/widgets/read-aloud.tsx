import Square from 'lucide-react-native/icons/square';
import Volume2 from 'lucide-react-native/icons/volume-2';
import { type ReactNode, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormat } from '@/i18n/use-format';
import { speak, stopSpeaking } from '@/platform/speech';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';

export function ReadAloud({ text }: { text: string }): ReactNode {
  const { t } = useTranslation('job');
  const { locale } = useFormat();
  const [state, setState] = useState<'silent' | 'reading' | 'failed'>('silent');
  const reading = state === 'reading';
  useEffect(() => (reading ? () => void stopSpeaking() : undefined), [reading]);
  const read = async () => {
    setState('reading');
    setState((await speak(text, locale)) ? 'silent' : 'failed');
  };
  return (
    <>
      <Button
        icon={reading ? Square : Volume2}
        label={t(reading ? 'readAloud.stop' : 'readAloud.start')}
        onPress={reading ? () => setState('silent') : read}
      />
      <Banner kind="error" message={state === 'failed' ? t('readAloud.failed') : undefined} />
    </>
  );
}
