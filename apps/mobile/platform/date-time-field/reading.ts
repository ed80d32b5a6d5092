import type { DateTimeInputProps } from './types';

type Mode = DateTimeInputProps['mode'];

const two = (number: number) => String(number).padStart(2, '0');

/** Daylight saving time never skips noon, or any hour of a day in mid-January. */
export function toDate(mode: Mode, reading: string): Date {
  const [first = 0, second = 0, third = 0] = reading.split(/[-:]/).map(Number);
  return mode === 'date'
    ? new Date(first, second - 1, third, 12)
    : new Date(2025, 0, 15, first, second);
}

export function toReading(mode: Mode, date: Date): string {
  return mode === 'date'
    ? `${date.getFullYear()}-${two(date.getMonth() + 1)}-${two(date.getDate())}`
    : `${two(date.getHours())}:${two(date.getMinutes())}`;
}
