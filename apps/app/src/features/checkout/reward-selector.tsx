import type { Reward } from '@cafe/contract/rewards';
import { describeReward } from '@cafe/domain/rewards';
import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useState } from 'react';
import { ChoiceGroup, ChoiceRow } from '../../ui/choice';
import { Dialog } from '../../ui/dialog';
import { Notice } from '../../ui/notice';
import type { Bill } from './use-bill';

export function RewardSelector({ bill }: { bill: Bill }): ReactElement | null {
  const { rewards, reward, choose } = bill;
  const [choosing, setChoosing] = useState(false);
  const [first, second] = rewards;
  if (!first) return null;
  const apply = ({ id }: Reward): void => {
    choose({ rewardId: id });
    setChoosing(false);
  };
  const offer = second
    ? { message: `${rewards.length} rewards to use`, label: 'Choose reward' }
    : { message: `${describeReward(first)} to use`, label: 'Use reward' };
  const use = (): void => (second ? setChoosing(true) : apply(first));
  return (
    <>
      <Notice
        tone="primary"
        icon={Star}
        announced={reward !== undefined}
        message={reward ? `${describeReward(reward)} applied` : offer.message}
        action={
          reward
            ? { label: 'Remove', onPress: () => choose({ rewardId: undefined }) }
            : { label: offer.label, onPress: use }
        }
      />
      {choosing && (
        <Dialog title="Choose a reward" onClose={() => setChoosing(false)}>
          <ChoiceGroup kind="radio" label="Rewards">
            {rewards.map((each) => (
              <ChoiceRow
                key={each.id}
                kind="radio"
                label={describeReward(each)}
                detail={`Expires ${each.expiresAt.date}`}
                checked={each === reward}
                onPress={() => apply(each)}
              />
            ))}
          </ChoiceGroup>
        </Dialog>
      )}
    </>
  );
}
