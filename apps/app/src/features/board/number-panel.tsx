import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { typeface } from '../../platform/fonts';
import { Ink, Text } from '../../ui/text';
import { makeStyles } from '../../ui/theme';
import { SPACE } from '../../ui/tokens';

/** The room that a four-digit number takes, in multiples of its type size. */
const CELL = { width: 3.1, height: 1.25 };
const SMALLEST_TYPE = 10;

interface NumberPanelProps {
  title: string;
  numbers: string[];
  /** The size of the board's words. */
  size: number;
  ready?: boolean;
}

/** Nobody can scroll a television, so the numbers shrink until they all fit. */
export function NumberPanel({ title, numbers, size, ready }: NumberPanelProps): ReactElement {
  const styles = useStyles();
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const holds = (type: number): number =>
    Math.floor(room.width / (type * CELL.width)) * Math.floor(room.height / (type * CELL.height));
  let fontSize = size * (ready ? 3.5 : 2.5);
  while (fontSize > SMALLEST_TYPE && holds(fontSize) < numbers.length) fontSize--;
  const cell = { fontSize, lineHeight: fontSize * CELL.height, width: fontSize * CELL.width };
  return (
    <View
      role="group"
      aria-label={title}
      style={[styles.panel, ready && styles.ready, { padding: size * 0.75 }]}
    >
      <Ink value={ready ? 'onHero' : 'text'}>
        <Text variant="heading" style={[styles.title, { fontSize: size, lineHeight: size * 1.3 }]}>
          {title}
        </Text>
        <View
          aria-live={ready ? 'polite' : 'off'}
          style={styles.numbers}
          onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
        >
          {[...new Set(numbers)].map((number) => (
            <Text key={number} figures allowFontScaling={false} style={[styles.number, cell]}>
              {number}
            </Text>
          ))}
        </View>
      </Ink>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  panel: {
    flex: 1,
    gap: SPACE.sm,
    borderWidth: 1,
    borderColor: colors.line,
    borderRadius: SPACE.xl,
    backgroundColor: colors.card,
  },
  ready: { borderColor: colors.hero, backgroundColor: colors.hero },
  title: { flexShrink: 0 },
  numbers: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'flex-start',
    overflow: 'hidden',
  },
  number: { ...typeface(800), flexShrink: 0 },
}));
