import { Circle, G, Polyline } from 'react-native-svg';
import { useColors } from '@/hooks/use-theme';

export interface Plot {
  /** The box that the line fills. */
  left: number;
  top: number;
  width: number;
  height: number;
  /** The scores at its foot and at its top. */
  low: number;
  high: number;
}

/** Shots are spaced evenly, since a day's shots would otherwise hide one another. A lone one stands in the middle. */
export function xOfShot(plot: Plot, index: number, count: number): number {
  return plot.left + plot.width * (count > 1 ? index / (count - 1) : 0.5);
}

export function yOfScore({ top, height, low, high }: Plot, score: number): number {
  return top + height * (1 - (score - low) / (high - low));
}

/** Scores in order as a line, inside an `Svg`. The newest always has a dot, and the rest when `dotted`. */
export function ScoreLine({ scores, plot, dotted }: { scores: number[]; plot: Plot; dotted?: boolean }) {
  const { ink, page } = useColors();
  const spots = scores.map((score, index) => ({ cx: xOfShot(plot, index, scores.length), cy: yOfScore(plot, score) }));
  return (
    <G stroke={ink} strokeWidth={2} strokeLinejoin="round" strokeLinecap="round">
      <Polyline points={spots.map(({ cx, cy }) => `${cx},${cy}`).join(' ')} fill="none" />
      {spots.map((spot, index) => {
        const isNewest = index === spots.length - 1;
        return dotted || isNewest ? (
          <Circle key={index} testID="score-point" {...spot} r={3.5} fill={isNewest ? ink : page} />
        ) : null;
      })}
    </G>
  );
}
