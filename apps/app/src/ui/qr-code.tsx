import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import { encode } from 'uqr';
import { LIGHT } from './tokens';

/** Scanners need this many blank modules around a code. */
const QUIET_ZONE = 4;
const WIDTH = 208;

/** Dark on light in either theme, since not every scanner reads the reverse. */
export function QrCode({ text, label }: { text: string; label: string }): ReactElement {
  const { data, size } = encode(text, { ecc: 'M', border: QUIET_ZONE });
  const modules = data.flatMap((row, y) =>
    row.map((dark, x) => (dark ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return (
    <View role="img" accessible aria-label={label}>
      <Svg width={WIDTH} height={WIDTH} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} rx={2} fill={LIGHT.card} />
        <Path d={modules.join('')} fill={LIGHT.text} />
      </Svg>
    </View>
  );
}
