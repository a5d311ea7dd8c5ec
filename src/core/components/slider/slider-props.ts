/** The contract of the phone's slider and the browser's. It starts at zero. */
export interface SliderProps {
  /** Spoken, not shown. */
  readonly label: string;
  readonly value: number;
  /** Spoken in place of the number. */
  readonly valueText: string;
  readonly most: number;
  readonly step: number;
  /** Called for the user's changes only, and throughout a drag. */
  readonly onChange: (value: number) => void;
}
