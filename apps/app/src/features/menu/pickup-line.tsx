import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { go } from '../../navigation/go';
import type { PickupView } from '../../state/pickup';
import { TextButton } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { SPACE } from '../../ui/tokens';

interface PickupLineProps {
  cafeId: string;
  pickup: PickupView | undefined;
}

export function PickupLine({ cafeId, pickup }: PickupLineProps): ReactElement {
  const change = (): void => go('ChangeTime', { cafe: cafeId });
  if (pickup?.problem) {
    return (
      <View style={styles.roomy}>
        <Notice
          tone="warning"
          icon={Clock}
          title="Choose a pickup time"
          message={pickup.problem}
          onPress={change}
        />
      </View>
    );
  }
  const label = `${pickup?.label ?? 'Pickup time'} · Change`;
  return <TextButton icon={Clock} label={label} onPress={change} style={styles.line} />;
}

const styles = StyleSheet.create({
  roomy: { width: '100%', paddingVertical: SPACE.sm },
  line: { alignSelf: 'flex-start', marginRight: SPACE.md },
});
