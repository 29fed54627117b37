import type { Reply } from '@cafe/contract/client';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { TextButton } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Row, Stack } from '../../ui/layout';
import { Text } from '../../ui/text';

export type Slot = Reply<'GET /api/orders/:orderId/later-slots'>['slots'][number];

const SLOTS_AT_FIRST = 9;

interface LaterSlotsProps {
  slots: Slot[];
  today: string;
  disabled: boolean;
  onChoose: (slot: Slot) => void;
}

export function LaterSlots({ slots, today, disabled, onChoose }: LaterSlotsProps): ReactElement {
  const [all, setAll] = useState(false);
  const shown = all ? slots : slots.slice(0, SLOTS_AT_FIRST);
  return (
    <>
      <Text color="muted">Choose a new time. This cannot be undone.</Text>
      {[...new Set(shown.map(({ date }) => date))].map((date) => {
        const ofDay = shown.filter((slot) => slot.date === date);
        return (
          <Stack key={date} gap="sm">
            <Text variant="strong" level={3}>
              {date === today ? 'Today' : date}
              {ofDay[0]?.renumbers && ', with a new order number'}
            </Text>
            <Row gap="sm" wrap>
              {ofDay.map((slot) => (
                <Chip
                  key={slot.at}
                  label={slot.time}
                  aria-label={date === today ? slot.time : `${date}, ${slot.time}`}
                  disabled={disabled}
                  onPress={() => onChoose(slot)}
                  style={styles.slot}
                />
              ))}
            </Row>
          </Stack>
        );
      })}
      {shown.length < slots.length && (
        <TextButton label="Later times" onPress={() => setAll(true)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({ slot: { minWidth: '31.5%' } });
