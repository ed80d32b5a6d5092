import * as Speech from 'expo-speech';

export function stopSpeaking(): Promise<void> {
  return Speech.stop();
}

/** Reads aloud in place of whatever was being read. False when the device could not speak. */
export async function speak(text: string, language: string): Promise<boolean> {
  try {
    await stopSpeaking();
    return await new Promise((resolve) => {
      Speech.speak(text.slice(0, Speech.maxSpeechInputLength), {
        language,
        onDone: () => resolve(true),
        onStopped: () => resolve(true),
        // Browsers report being stopped as an error.
        onError: (error) => resolve('error' in error && error.error === 'interrupted'),
      });
    });
  } catch {
    return false;
  }
}
