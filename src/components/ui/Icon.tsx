import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

export type IconName = keyof typeof Ionicons.glyphMap | 'traffic-light';

interface IconProps {
  name: IconName;
  size?: number;
  color: string;
}

/** A decorative glyph. The control or text beside it carries the accessible name. */
export function Icon({ name, size = 20, color }: IconProps): ReactElement {
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {name === 'traffic-light' ? (
        <TrafficLightGlyph size={size} color={color} />
      ) : (
        <Ionicons name={name} size={size} color={color} />
      )}
    </View>
  );
}

function TrafficLightGlyph({ size, color }: { size: number; color: string }): ReactElement {
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24">
      <Rect x={7} y={2} width={10} height={20} rx={3.5} fill="none" stroke={color} strokeWidth={1.6} />
      <Path
        d="M7 7H4.5M7 12H4.5M7 17H4.5M17 7h2.5M17 12h2.5M17 17h2.5"
        stroke={color}
        strokeWidth={1.6}
        strokeLinecap="round"
      />
      <Circle cx={12} cy={7} r={1.8} fill={color} />
      <Circle cx={12} cy={12} r={1.8} fill={color} />
      <Circle cx={12} cy={17} r={1.8} fill={color} />
    </Svg>
  );
}

const styles = StyleSheet.create({ frame: { alignItems: 'center', justifyContent: 'center' } });
