/** The picker is open for as long as it is mounted, and calls exactly one of its listeners. */
export interface DateTimePickerProps {
  mode: 'date' | 'time';
  title: string;
  /** `YYYY-MM-DD` in date mode, `HH:mm` in time mode. */
  value: string;
  minimumDate?: string;
  onConfirm: (value: string) => void;
  onCancel: () => void;
}
