import { useEffect, useState } from 'react';
import { Platform } from 'react-native';

/** A little longer than the fade. */
const LEAVING_MS = 450;
let freeAt = 0;

/** False while iOS still fades out the last dialog, since until then it refuses to show another. */
export function useDialogTurn(): boolean {
  const [turn, setTurn] = useState(Platform.OS !== 'ios');
  useEffect(() => {
    if (Platform.OS !== 'ios') return;
    const timer = setTimeout(() => setTurn(true), Math.min(freeAt - Date.now(), LEAVING_MS));
    return () => {
      clearTimeout(timer);
      freeAt = Date.now() + LEAVING_MS;
    };
  }, []);
  return turn;
}
