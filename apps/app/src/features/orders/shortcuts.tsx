import type { Usual } from '@cafe/contract/usuals';
import { describeWarning } from '@cafe/domain/allergens';
import Star from 'lucide-react-native/icons/star';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Users from 'lucide-react-native/icons/users';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { go } from '../../navigation/go';
import { useUser } from '../../state/session';
import { TextButton } from '../../ui/button';
import { Row } from '../../ui/layout';
import { showToast } from '../../ui/toast';
import { toastError } from '../../ui/toast-error';
import { useReorderOffer } from './reorder-offer';
import { useUsuals } from './usuals';

/** A member's usuals at this cafe, and the way to a ward run. A guest's menu has neither. */
export function Shortcuts({ cafeId }: { cafeId: string }): ReactElement | null {
  const usuals = useUsuals().filter(({ cafe }) => cafe.id === cafeId);
  if (useUser() === null) return null;
  return (
    <Row wrap gap="lg" style={styles.row}>
      {usuals.map((usual) => (
        <UsualShortcut key={usual.id} usual={usual} />
      ))}
      <TextButton label="Ward run" icon={Users} onPress={() => go('WardRuns', { cafe: cafeId })} />
    </Row>
  );
}

function UsualShortcut({ usual }: { usual: Usual }): ReactElement {
  const { reordering, concern } = useReorderOffer(usual);
  const warning = concern ? describeWarning(concern) : [];
  const order = (): void =>
    reordering.mutate(undefined, {
      onSuccess: (problem) => problem && showToast(problem),
      onError: toastError,
    });
  return (
    <TextButton
      label={usual.name}
      aria-label={[`Order ${usual.name}`, ...warning].join('. ')}
      icon={concern ? TriangleAlert : Star}
      color={concern ? 'danger' : 'primary'}
      onPress={() => reordering.isPending || order()}
    />
  );
}

const styles = StyleSheet.create({ row: { rowGap: 0 } });
