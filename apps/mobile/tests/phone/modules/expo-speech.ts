import type * as Library from 'expo-speech';
import { phone } from '../state';

export const maxSpeechInputLength: typeof Library.maxSpeechInputLength = 4000;

export const speak: typeof Library.speak = (text, options) => {
  if (!phone.hasVoice) return void options?.onError?.(new Error('No voice is installed.'));
  phone.spoken.push({ text, language: options?.language });
  // The library's type allows a browser's callback, which takes an event. A phone passes none.
  (options?.onDone as (() => void) | undefined)?.();
};

export const stop: typeof Library.stop = async () => {};
