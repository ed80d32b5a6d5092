import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** A little longer than the fade. */
const FADE_OUT_MS = 450;
let fadedOutAt = 0;

/** False while iOS still fades out the last dialog, since until then it refuses to show another. */
export function useCanShowDialog(): boolean {
  const [canShow, setCanShow] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    const timer = setTimeout(
      () => setCanShow(true),
      Math.min(fadedOutAt - Date.now(), FADE_OUT_MS),
    );
    return () => {
      clearTimeout(timer);
      fadedOutAt = Date.now() + FADE_OUT_MS;
    };
  }, []);
  return canShow;
}
