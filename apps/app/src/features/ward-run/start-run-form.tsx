import type { Cafe } from '@cafe/contract/cafes';
import type { RunSummary } from '@cafe/contract/ward-runs';
import { MAX_RUN_NAME_LENGTH } from '@cafe/domain/ward-run';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { go } from '../../navigation/go';
import { Form } from '../../platform/form';
import { api } from '../../state/api';
import { enterRun } from '../../state/ward-run';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Chip } from '../../ui/chip';
import { ChoiceGroup } from '../../ui/choice';
import { FormField } from '../../ui/form-field';
import { Notice } from '../../ui/notice';
import { describeError } from '../../ui/states';
import { Text } from '../../ui/text';
import { useSubmit } from '../../ui/use-submit';

interface StartRunFormProps {
  cafes: Cafe[];
  cafeId: string | undefined;
  /** Most hosts fetch for the same ward each time. */
  last: RunSummary | undefined;
}

export function StartRunForm({ cafes, cafeId: from, last }: StartRunFormProps): ReactElement {
  const [chosen, choose] = useState(from ?? last?.cafeId);
  const cafeId = (cafes.find(({ id }) => id === chosen) ?? cafes[0])?.id ?? '';
  const form = useForm({ defaultValues: { name: last?.name ?? '' } });
  const { submit, busy, failure } = useSubmit(form, async ({ name }) => {
    const { link } = await api('POST /api/me/ward-runs', { body: { cafeId, name } });
    go('WardRun', { runId: await enterRun(link) });
  });
  return (
    <Card>
      <Form onSubmit={submit}>
        <FormField
          control={form.control}
          name="name"
          label="Ward or team"
          hint="The cafe calls out this name, such as Ward 5B."
          maxLength={MAX_RUN_NAME_LENGTH}
          onSubmitEditing={submit}
        />
      </Form>
      <Text variant="label" aria-hidden>
        Cafe
      </Text>
      <ChoiceGroup label="Cafe" kind="radio" layout="chips">
        {cafes.map(({ id, name }) => (
          <Chip
            key={id}
            role="radio"
            label={name}
            selected={id === cafeId}
            onPress={() => choose(id)}
          />
        ))}
      </ChoiceGroup>
      {failure && <Notice tone="danger" message={describeError(failure)} />}
      <Button label="Start a ward run" busy={busy} onPress={submit} />
    </Card>
  );
}
