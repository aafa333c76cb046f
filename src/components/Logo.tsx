import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';

import { lightColors } from '@/theme';

const { accent, header, onHeader } = lightColors;

interface LogoProps {
  size: number;
}

/** The lantern mark. It needs a dark background. */
export function Logo({ size }: LogoProps): ReactNode {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 120 120">
        <Circle cx={60} cy={62} r={56} fill={accent} opacity={0.12} />
        <Circle cx={60} cy={62} r={42} fill={accent} opacity={0.18} />
        <G
          fill="none"
          stroke={onHeader}
          strokeWidth={4}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          <Circle cx={60} cy={22} r={5} />
          <Path d="M42 47h36l-6 41H48z" fill={accent} />
          <Path d="M36 46l24-18 24 18z" fill={onHeader} />
          <Path d="M45 89h30M55 96h10" />
        </G>
        <Path
          d="M60 77c-7-5-10-8.5-10-12.5a5.2 5.2 0 0 1 10-2 5.2 5.2 0 0 1 10 2c0 4-3 7.5-10 12.5z"
          fill={header}
        />
      </Svg>
    </View>
  );
}
