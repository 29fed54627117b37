import type { RewardTerms } from '@cafe/domain/rewards';
import { NativeSelect } from '@mantine/core';
import type { ReactNode } from 'react';
import { DollarsInput } from '../ui/dollars-input';
import type { Fields } from '../ui/use-save-form';
import { WholeNumberInput } from '../ui/whole-number-input';

const STARTING_TERMS: Record<string, RewardTerms> = {
  free_item: { kind: 'free_item', value: 0 },
  percent_off: { kind: 'percent_off', value: 10 },
};

/** The form's `prize` and `validDays`, under a path such as "rewardRules.". */
export function PrizeFields({ form, under = '' }: { form: Fields; under?: string }): ReactNode {
  const prize = form.getInputProps(`${under}prize`);
  const { kind, value }: RewardTerms = prize.value;
  const amount = form.getInputProps(`${under}prize.value`);
  return (
    <>
      <NativeSelect
        label="Reward"
        data={[
          { value: 'free_item', label: 'A free item' },
          { value: 'percent_off', label: 'A percentage off an order' },
        ]}
        value={kind}
        onChange={({ target }) => prize.onChange(STARTING_TERMS[target.value])}
      />
      {kind === 'free_item' ? (
        <DollarsInput
          label="Worth up to"
          placeholder="No limit"
          {...amount}
          value={value || null}
          onChange={(cents) => amount.onChange(cents ?? 0)}
        />
      ) : (
        <WholeNumberInput label="Percent off" rightSection="%" {...amount} />
      )}
      <WholeNumberInput label="Days to use it" {...form.getInputProps(`${under}validDays`)} />
    </>
  );
}
