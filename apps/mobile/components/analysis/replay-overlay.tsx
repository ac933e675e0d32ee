import {
  REPLAY_BONES,
  REPLAY_JOINTS,
  ballAt,
  jointsAt,
  type Hand,
  type Placement,
  type Replay,
  type Size,
} from '@shot-analysis/core';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { useColors } from '@/hooks/use-theme';

export interface Layers {
  skeleton: boolean;
  ball: boolean;
}

interface ReplayOverlayProps {
  replay: Replay;
  hand: Hand;
  /** On the video's own clock. */
  sec: number;
  stage: Size;
  picture: Placement;
  layers: Layers;
}

type Spot = { x: number; y: number };

const lineThrough = (spots: Spot[]) => spots.map(({ x, y }, index) => `${index ? 'L' : 'M'}${x} ${y}`).join('');

/** What the engine saw, drawn over the picture: the body with its shooting arm in gold, and the ball's flight. */
export function ReplayOverlay({ replay, hand, sec, stage, picture, layers }: ReplayOverlayProps) {
  const { media, onMedia, goldTop } = useColors();
  const onStage = ([u = 0, v = 0]: number[]) => ({
    x: picture.left + u * picture.width,
    y: picture.top + v * picture.height,
  });
  const ballRadius = replay.ballRadius * picture.height;
  // The ball's size tells how large the shooter is drawn.
  const weight = Math.min(Math.max(ballRadius / 4.5, 1.25), 3);

  const spots = layers.skeleton ? jointsAt(replay, sec) : [];
  const joints = new Map(REPLAY_JOINTS.flatMap((name, index) => (spots[index] ? [[name, onStage(spots[index])]] : [])));
  const isShootingArm = (joint: string) => joint === `${hand}Elbow` || joint === `${hand}Wrist`;
  const bones = (ofShootingArm: boolean) =>
    REPLAY_BONES.filter(([, to]) => isShootingArm(to) === ofShootingArm)
      .map(([from, to]) => [joints.get(from), joints.get(to)])
      .map(([from, to]) => (from && to ? lineThrough([from, to]) : ''))
      .join('');

  const flight = layers.ball ? replay.ballPath.filter((spot) => spot.inFlight) : [];
  const ball = layers.ball ? ballAt(replay, sec) : null;
  const ballSpot = ball && onStage(ball);

  // A dark edge keeps each line visible on a white wall and on a wooden floor.
  const edged = (path: string, colour: string, dashes?: number[]) =>
    path ? (
      <G strokeDasharray={dashes}>
        <Path d={path} stroke={media} strokeOpacity={0.5} strokeWidth={weight + 2} />
        <Path d={path} stroke={colour} strokeWidth={weight} />
      </G>
    ) : null;

  return (
    <View aria-hidden style={styles.overlay}>
      <Svg width={stage.width} height={stage.height}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <G testID="ball-path">
            {edged(lineThrough(flight.map(({ at }) => onStage(at))), goldTop, [0.1, weight * 3])}
            {edged(lineThrough(flight.filter((spot) => spot.sec <= sec).map(({ at }) => onStage(at))), goldTop)}
          </G>
          {ballSpot && (
            <Circle
              testID="ball"
              cx={ballSpot.x}
              cy={ballSpot.y}
              r={ballRadius + weight}
              stroke={goldTop}
              strokeWidth={weight}
            />
          )}
          {edged(bones(false), onMedia)}
          {edged(bones(true), goldTop)}
          {[...joints].map(([name, { x, y }]) =>
            name === 'nose' ? null : (
              <Circle
                key={name}
                testID={name}
                cx={x}
                cy={y}
                r={weight + 0.75}
                fill={onMedia}
                stroke={media}
                strokeOpacity={0.6}
              />
            ),
          )}
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
});
