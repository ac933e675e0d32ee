import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Polyline, Rect, Text as SvgText } from 'react-native-svg';
import { RADIUS } from '@/constants/layout';
import { FONTS } from '@/constants/typography';
import { useColors } from '@/hooks/use-theme';

type Joint = [x: number, y: number];

const SHOULDER: Joint = [76, 166];
const HIP: Joint = [69, 218];
const SHOOTING_ARM: Joint[] = [SHOULDER, [101, 142], [113, 110], [127, 113]];
const NEAR_LEG: Joint[] = [HIP, [78, 254], [68, 286], [79, 297]];
const FAR_LIMBS: Joint[][] = [
  [SHOULDER, [93, 146], [94, 114]],
  [HIP, [66, 255], [53, 284], [62, 297]],
];
const MARKED_JOINTS = [...SHOOTING_ARM.slice(0, 3), ...NEAR_LEG.slice(0, 3)];

const TAGS = [
  { label: 'ARC 9', tone: 'green', x: 196, y: 72, width: 50, from: [221, 42] },
  { label: 'ELBOW 6', tone: 'amber', x: 132, y: 150, width: 68, from: [101, 142] },
  { label: 'KNEE BEND 4', tone: 'red', x: 116, y: 236, width: 90, from: [78, 254] },
] as const;
const TAG_HEIGHT = 24;

/** A jump shot as the analysis sees it: joints, the ball's flight, and a score for each part. */
export function WelcomeArt() {
  const colors = useColors();
  return (
    <View aria-hidden style={{ flexGrow: 1, minHeight: 190 }}>
      <Svg viewBox="0 16 350 300" width="100%" height="100%" style={{ position: 'absolute' }}>
        <G fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Line x1={8} y1={310} x2={342} y2={310} stroke={colors.divider} strokeWidth={2} />
          <Path d="M338 310V150q0-30-12-34" stroke={colors.divider} strokeWidth={6} />
          <Path
            d="M284 134l7 32h20l7-32M295 134l-4 32M307 134l4 32M288 150h26"
            stroke={colors.outline}
            strokeWidth={1.5}
          />
          <Path d="M324 76v68M280 132h44" stroke={colors.ink} strokeWidth={5} />
          <Path d="M127 97Q222-27 298 124" stroke={colors.outline} strokeWidth={3} strokeDasharray="0.1 10" />

          {TAGS.map(({ label, tone, x, y, width, from }) => (
            <G key={label}>
              <Line
                x1={from[0]}
                y1={from[1]}
                x2={x + width / 2}
                y2={y + TAG_HEIGHT / 2}
                stroke={colors[tone]}
                strokeWidth={1.5}
              />
              <Rect x={x} y={y} width={width} height={TAG_HEIGHT} rx={RADIUS.badge} fill={colors[tone]} />
              <SvgText
                x={x + width / 2}
                y={y + 17}
                textAnchor="middle"
                fontFamily={FONTS.bold}
                fontSize={13}
                fill={colors.page}
              >
                {label}
              </SvgText>
            </G>
          ))}

          {FAR_LIMBS.map((limb) => (
            <Polyline key={limb.join()} points={limb.join(' ')} stroke={colors.outline} strokeWidth={9} />
          ))}
          <Circle cx={67} cy={138} r={14} fill={colors.ink} />
          <Polyline points={[SHOULDER, HIP].join(' ')} stroke={colors.ink} strokeWidth={19} />
          <Polyline points={NEAR_LEG.join(' ')} stroke={colors.ink} strokeWidth={11} />
          <Polyline points={SHOOTING_ARM.join(' ')} stroke={colors.ink} strokeWidth={10} />
          {MARKED_JOINTS.map(([x, y]) => (
            <Circle key={`${x},${y}`} cx={x} cy={y} r={2.5} fill={colors.page} />
          ))}

          <G transform="translate(160 62) rotate(-25)">
            <Circle r={18} fill={colors.ink} stroke={colors.page} strokeWidth={4} />
            <Path d="M-17 0h34M0-17v34M-11-12q10 12 0 24M11-12q-10 12 0 24" stroke={colors.page} strokeWidth={1.5} />
          </G>
        </G>
      </Svg>
    </View>
  );
}
