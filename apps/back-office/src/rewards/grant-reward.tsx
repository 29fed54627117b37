import type { Grant } from '@cafe/contract/admin/site';
import { Button, Modal, Text } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { Gift } from 'lucide-react';
import { nanoid } from 'nanoid';
import { type ReactNode, useState } from 'react';
import { api } from '../api/api';
import { Form } from '../ui/form';
import { showDone } from '../ui/states';
import { useSaveForm } from '../ui/use-save-form';
import { PrizeFields } from './prize-fields';

/** With no `userId`, it goes to every customer. */
export function GrantReward({
  userId = null,
  name,
}: {
  userId?: string | null;
  name: string;
}): ReactNode {
  const [opened, dialog] = useDisclosure();
  return (
    <>
      <Button variant="default" leftSection={<Gift size={20} />} onClick={dialog.open}>
        {userId ? 'Grant a reward' : 'Reward all customers'}
      </Button>
      <Modal opened={opened} onClose={dialog.close} title={`Grant a reward to ${name}`}>
        <GrantForm userId={userId} onDone={dialog.close} />
      </Modal>
    </>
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
      showDone(`Reward granted to ${granted} ${granted === 1 ? 'customer' : 'customers'}`);
      onDone();
    },
  });
  return (
    <Form of={granting} submitLabel="Grant reward" guarded={false}>
      <Text c="dimmed">It appears under Rewards in the app, and cannot be taken back.</Text>
      <PrizeFields form={granting.form} />
    </Form>
  );
}
