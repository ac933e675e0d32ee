export interface PickerInputProps {
  mode: 'date' | 'time';
  label: string;
  /** `YYYY-MM-DD` or `HH:mm`, or empty. */
  value: string;
  onChange: (value: string) => void;
  /** The first and last dates on offer. */
  min?: string;
  max?: string;
  invalid?: boolean;
}

export const PICKER_FORMATS = { date: 'YYYY-MM-DD', time: 'HH:mm' } as const;
