import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { TextButton } from './button';
import { Row } from './layout';
import { SPACE } from './tokens';

interface LineActionsProps {
  /** Tells a screen reader which line they act on. */
  name: string;
  /** The line cannot be ordered as it is. */
  urgent: boolean;
  onEdit: (() => void) | undefined;
  onRemove: () => void;
}

/** Edit and Remove, at the foot of a `LineRow`. */
export function LineActions({ name, urgent, onEdit, onRemove }: LineActionsProps): ReactElement {
  return (
    <Row wrap style={styles.actions}>
      {onEdit && (
        <TextButton
          label="Edit"
          aria-label={`Edit ${name}`}
          variant="smallStrong"
          onPress={onEdit}
          style={styles.action}
        />
      )}
      <TextButton
        label="Remove"
        aria-label={`Remove ${name}`}
        variant="smallStrong"
        color={urgent ? 'danger' : 'muted'}
        onPress={onRemove}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: -SPACE.sm, marginBottom: -SPACE.md, rowGap: 0 },
  action: { justifyContent: 'flex-start', marginRight: -SPACE.xs },
});
