export interface Bar {
  key: string;
  value: number;
  /** Names the bar in full, as in "Monday 4 January". */
  label: string;
  /** Stands under the bar, where there is room. */
  axisLabel: string;
}

export interface BarCanvasProps {
  /** Each bar's share of the full height, from 0 to 1. */
  heights: number[];
  selectedIndex: number;
  width: number;
  height: number;
}
