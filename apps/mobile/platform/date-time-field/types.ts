export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** A reading of the calendar or the clock, in no time zone: `2027-01-31` or `18:30`. */
  value: string;
  /** The value as the person's language writes it. Android shows this; the others write their own. */
  shown: string;
  language: string;
  /** The first and last dates on offer. Ignored for a time. */
  min?: string;
  max?: string;
  onChange(value: string): void;
}
