import { useSyncExternalStore } from 'react';
import { deviceStore } from '@/platform/storage';
import { onChangeElsewhere } from '@/platform/storage/other-windows';
import { TEXT_SIZES, type TextSize } from '../ui/tokens';

const KEY = 'textSize';
const listeners = new Set<() => void>();

function storedTextSize(): TextSize {
  const stored = Number(deviceStore.getString(KEY));
  return TEXT_SIZES.find((size) => size === stored) ?? 1;
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function tellListeners(): void {
  for (const listener of listeners) listener();
}

onChangeElsewhere(KEY, tellListeners);

export function setTextSize(size: TextSize): void {
  deviceStore.set(KEY, String(size));
  tellListeners();
}

export function useTextSize(): TextSize {
  return useSyncExternalStore(subscribe, storedTextSize);
}
