import type { Customer } from '@cafe/contract/admin/customers';
import type { Grant } from '@cafe/contract/admin/site';
import { Text } from '@mantine/core';
import { Gift } from 'lucide-react';
import { nanoid } from 'nanoid';
import { type ReactNode, useState } from 'react';
import { api } from '../api/api';
import { count } from '../ui/count';
import { DialogButton } from '../ui/dialog-button';
import { Form } from '../ui/form';
import { showDone } from '../ui/toasts';
import { useSaveForm } from '../ui/use-save-form';
import { PrizeFields } from './prize-fields';

/** With no `customer`, it goes to every customer. */
export function GrantReward({ customer }: { customer?: Customer }): ReactNode {
  return (
    <DialogButton
      label={customer ? 'Grant a reward' : 'Reward all customers'}
      title={`Grant a reward to ${customer?.displayName ?? 'all customers'}`}
      leftSection={<Gift size={20} />}
    >
      {(close) => <GrantForm userId={customer?.id ?? null} onDone={close} />}
    </DialogButton>
  );
}

function GrantForm({ userId, onDone }: { userId: string | null; onDone(): void }): ReactNode {
  const [idempotencyKey] = useState(() => nanoid());
  const values: Grant = {
    idempotencyKey,
    userId,
    prize: { kind: 'free_item', value: 0 },
    validDays: 30,
  };
  const granting = useSaveForm({
    values,
    save: (body) => api('POST /api/admin/rewards', { body, timeoutMs: 60_000 }),
    onSaved({ granted }): void {
      showDone(`Reward granted to ${count(granted, 'customer')}`);
      onDone();
    },
  });
  return (
    <Form of={granting} submitLabel="Grant reward">
      <Text c="dimmed">It appears under Rewards in the app, and cannot be taken back.</Text>
      <PrizeFields form={granting.form} />
    </Form>
  );
}
