import { router } from 'expo-router';
import Funnel from 'lucide-react-native/icons/funnel';
import MapIcon from 'lucide-react-native/icons/map';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '@/market/hooks/preferences';
import { useRefusalText } from '@/market/hooks/refusal-text';
import { Banner } from '@/ui/banner';
import { Button } from '@/ui/button';
import { Chip } from '@/ui/chip';
import { Row } from '@/ui/layout';

interface FeedControlsProps {
  mapShown: boolean;
  onToggleMap(): void;
}

export function FeedControls({ mapShown, onToggleMap }: FeedControlsProps): ReactNode {
  const { t } = useTranslation('buying', { keyPrefix: 'feed' });
  const refusalText = useRefusalText();
  const { preferences, change, refusal } = usePreferences();
  const { paused, wantedMaterials } = preferences;
  const count = wantedMaterials.length;
  const togglePause = () => change({ paused: !paused });
  return (
    <>
      <Row>
        <Chip icon={MapIcon} label={t('map')} selected={mapShown} onPress={onToggleMap} />
        <Chip
          icon={Funnel}
          label={count > 0 ? t('filterOn', { count }) : t('filter')}
          onPress={() => router.push('/filter')}
        />
        <Chip icon={Pause} label={t('pause')} selected={paused} onPress={togglePause} />
      </Row>
      <Banner kind="error" message={refusalText(refusal)} />
      {paused && (
        <Banner kind="warning" icon={Pause} message={t('paused')}>
          <Button icon={Play} label={t('resume')} onPress={togglePause} />
        </Banner>
      )}
    </>
  );
}
