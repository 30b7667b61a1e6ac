export interface SelectInputProps {
  label: string;
  choices: string[];
  /** -1 while nothing is chosen. */
  index: number;
  onChange: (index: number) => void;
}
