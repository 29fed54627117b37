import { lineAllergens } from '@cafe/domain/cart';
import { formatMoney } from '@cafe/domain/money';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { go } from '../../navigation/go';
import type { CartEntry } from '../../state/cart';
import { addLine, removeLine } from '../../state/cart-store';
import { useAvoidedAllergens } from '../../state/preferences';
import { AllergenNote } from '../../ui/allergens';
import { AllergyAlertNote } from '../../ui/allergy-alert-note';
import { TextButton } from '../../ui/button';
import { RowsCard } from '../../ui/card';
import { Row } from '../../ui/layout';
import { LineRow } from '../../ui/list-row';
import { FieldError } from '../../ui/text-field';
import { showToast } from '../../ui/toast';
import { SPACE } from '../../ui/tokens';

interface CartLinesProps {
  cafeId: string;
  entries: CartEntry[];
}

export function CartLines({ cafeId, entries }: CartLinesProps): ReactElement {
  return (
    <RowsCard role="region" aria-label="Your cart">
      {entries.map((entry) => (
        <CartLine key={entry.line.id} cafeId={cafeId} entry={entry} />
      ))}
    </RowsCard>
  );
}

function CartLine({ cafeId, entry }: { cafeId: string; entry: CartEntry }): ReactElement {
  const { line, resolved, problems } = entry;
  const avoided = useAvoidedAllergens();
  const name = resolved?.entry.item.name ?? line.name;
  const remove = (): void => {
    removeLine(line.id);
    showToast(`${name} removed`, { label: 'Undo', onPress: () => addLine(line) });
  };
  return (
    <LineRow
      quantity={line.quantity}
      name={name}
      options={resolved?.options.map((option) => option.name) ?? []}
      note={line.note}
      price={resolved ? formatMoney(resolved.totalCents) : undefined}
    >
      {resolved && <AllergenNote warning={lineAllergens(resolved)} avoided={avoided} />}
      <AllergyAlertNote alert={line.allergyAlert} />
      {problems.map(({ message }) => (
        <FieldError key={message} message={message} />
      ))}
      <Row gap="xs" style={styles.actions}>
        {resolved && (
          <TextButton
            label="Edit"
            aria-label={`Edit ${name}`}
            variant="smallStrong"
            onPress={() => go('Item', { cafeId, itemId: line.itemId, line: line.id })}
            style={styles.action}
          />
        )}
        <TextButton
          label="Remove"
          aria-label={`Remove ${name}`}
          variant="smallStrong"
          color={problems.length > 0 ? 'danger' : 'muted'}
          onPress={remove}
        />
      </Row>
    </LineRow>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: -SPACE.sm, marginBottom: -SPACE.md },
  action: { justifyContent: 'flex-start' },
});
