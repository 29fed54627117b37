import { formatMoney } from '@cafe/domain/money';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../ui/chip';
import { ChoiceGroup } from '../../ui/choice';

interface AmountChoiceProps {
  label: string;
  amountsCents: number[];
  chosenCents: number;
  onChoose: (amountCents: number) => void;
}

export function AmountChoice(props: AmountChoiceProps): ReactElement {
  const { label, amountsCents, chosenCents, onChoose } = props;
  return (
    <ChoiceGroup label={label} kind="radio" layout="chips">
      {amountsCents.map((amountCents) => (
        <Chip
          key={amountCents}
          role="radio"
          label={formatMoney(amountCents)}
          selected={amountCents === chosenCents}
          style={styles.amount}
          onPress={() => onChoose(amountCents)}
        />
      ))}
    </ChoiceGroup>
  );
}

/** `wanted` if the site offers it, or else the middle amount. */
export function offeredAmount(amountsCents: number[], wanted: number | null): number {
  const middle = amountsCents[Math.floor((amountsCents.length - 1) / 2)];
  return amountsCents.find((amountCents) => amountCents === wanted) ?? middle ?? 0;
}

const styles = StyleSheet.create({ amount: { flexGrow: 1 } });
