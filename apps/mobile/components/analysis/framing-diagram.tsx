import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useColors } from '@/hooks/use-theme';

const DESCRIPTION = 'A phone held sideways, showing a whole player from the side, with room above for the ball.';

const FLOOR = 'M40 160H304';
const HOOP = 'M290 160V62H278M278 38V76M278 68H256M258 68l3 16h12l3-16';
const BODY = 'M104 92l-2 30M102 122l6 15l-3 15l7 5M102 122l0 16l-5 14l6 5M104 95l12-6l3-14';
const SHOOTING_ARM = 'M104 93l13-13l7-16l6 1';
const ARC = 'M147 43Q206 -2 264 60';
const CORNERS = 'M44 38V24H58M286 24H300V38M44 154V168H58M286 168H300V154';

/** How a good clip is framed. `bare` leaves out the phone, for use as a plain picture. */
export function FramingDiagram({ bare }: { bare?: boolean }) {
  const { ink, outline, page, link, goldBottom } = useColors();
  const meaning = bare
    ? { 'aria-hidden': true }
    : ({ accessible: true, role: 'img', 'aria-label': DESCRIPTION } as const);

  return (
    <View {...meaning} style={styles.diagram}>
      <Svg width="100%" height="100%" viewBox="0 0 344 192">
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          {!bare && (
            <>
              <Rect x={14} y={10} width={316} height={172} rx={22} fill={page} stroke={ink} strokeWidth={3} />
              <Path d="M26 82v28" stroke={ink} strokeWidth={6} />
              <Path d={CORNERS} stroke={link} strokeWidth={2} />
            </>
          )}
          <Path d={FLOOR + HOOP} stroke={outline} strokeWidth={2} />
          <Path d={ARC} stroke={outline} strokeWidth={2} strokeDasharray={[0.1, 7]} />
          <Path d={BODY + SHOOTING_ARM} stroke={ink} strokeWidth={5} />
          <Circle cx={101} cy={80} r={8} fill={ink} />
          <Circle cx={137} cy={52} r={8} fill={goldBottom} stroke={ink} strokeWidth={1.5} />
        </G>
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  diagram: { width: '100%', aspectRatio: 344 / 192 },
});
