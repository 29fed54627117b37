import type { AdminCafe, CafeChange } from '@cafe/contract/admin/cafes';
import { Refused } from '@cafe/contract/refusals';
import { Button } from '@mantine/core';
import { QrCode } from 'lucide-react';
import { type ReactNode, useState } from 'react';
import { Link } from 'react-router';
import { api } from '../api/api';
import { Form } from '../ui/form';
import { PageHeader } from '../ui/page';
import { useSaveForm } from '../ui/use-save-form';
import { CafeFields } from './cafe-fields';
import { StrandedDialog, type StrandedQuestion } from './stranded-dialog';
import { WithCafe } from './with-cafe';

export default function CafePage(): ReactNode {
  return <WithCafe>{(cafe) => <CafeEditor key={cafe.id} cafe={cafe} />}</WithCafe>;
}

function CafeEditor({ cafe }: { cafe: AdminCafe }): ReactNode {
  const [question, setQuestion] = useState<StrandedQuestion | null>(null);

  async function save(body: CafeChange): Promise<void> {
    const { saved, stranded } = await api('PUT /api/admin/cafes/:cafeId', {
      params: { cafeId: cafe.id },
      body,
      timeoutMs: 60_000,
    });
    if (saved) return;
    const action = await new Promise<Parameters<StrandedQuestion['answer']>[0]>((answer) =>
      setQuestion({ orders: stranded, answer }),
    );
    setQuestion(null);
    if (!action)
      throw new Refused('invalid_request', {
        message: 'Not saved. Change the hours, or save again to decide about the orders.',
      });
    return save({ ...body, decision: { action, orderIds: stranded.map(({ id }) => id) } });
  }

  const editing = useSaveForm<CafeChange, void>({ values: cafe, save, doneMessage: 'Cafe saved' });
  return (
    <>
      <PageHeader
        title={cafe.name}
        back={{ to: '/cafes', label: 'Cafes' }}
        actions={
          <Button component={Link} to="poster" variant="default" leftSection={<QrCode size={20} />}>
            QR poster
          </Button>
        }
      />
      <Form of={editing} submitLabel="Save cafe">
        <CafeFields form={editing.form} />
      </Form>
      {question && <StrandedDialog {...question} />}
    </>
  );
}
