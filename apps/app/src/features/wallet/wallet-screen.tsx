import type { Site } from '@cafe/contract/site';
import type { Wallet } from '@cafe/contract/wallet';
import { formatMoney } from '@cafe/domain/money';
import WalletIcon from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { textSize } from '../../platform/fonts';
import { useRefreshOnArrival } from '../../state/account-query';
import { useOnline } from '../../state/online';
import { useUser } from '../../state/session';
import { useSite } from '../../state/site';
import { useWallet } from '../../state/wallet';
import { Button } from '../../ui/button';
import { Columns } from '../../ui/columns';
import { RegisterPrompt } from '../../ui/register-prompt';
import { Screen } from '../../ui/screen';
import { OfflineNotice, QueryState } from '../../ui/states';
import { Ink, Text } from '../../ui/text';
import { makeStyles, useBreakpoint } from '../../ui/theme';
import { RADIUS, SPACE } from '../../ui/tokens';
import { UnreadNotices } from '../../ui/unread-notices';
import { AutoTopUp } from './auto-top-up';
import { History } from './history';
import { SavedCards } from './saved-cards';
import { TopUpDialog } from './top-up-dialog';
import { TopUpSection } from './top-up-section';
import { useTopUpDraft } from './use-top-up-draft';

export function WalletScreen(): ReactElement {
  const user = useUser();
  const siteQuery = useSite();
  const walletQuery = useWallet();
  const width = useBreakpoint() === 'computer' ? 'page' : 'column';
  useRefreshOnArrival('wallet');
  if (user && siteQuery.data && walletQuery.data)
    return <OpenWallet userId={user.id} site={siteQuery.data} wallet={walletQuery.data} />;
  return (
    <Screen title="Wallet" width={width}>
      {user ? (
        <QueryState<unknown> query={walletQuery.data ? siteQuery : walletQuery} />
      ) : (
        <RegisterPrompt
          icon={WalletIcon}
          title="Register to use the wallet"
          message="Save a card or keep credit to spend at any cafe. Registering is free."
        />
      )}
    </Screen>
  );
}

function OpenWallet(props: { userId: string; site: Site; wallet: Wallet }): ReactElement {
  const { userId, site, wallet } = props;
  const online = useOnline();
  const canAutoTopUp = site.takesCards && wallet.topUpAmountsCents.length > 0;
  const computer = useBreakpoint() === 'computer';
  const draft = useTopUpDraft(site, wallet);
  const action = draft.offered && (
    <Button
      label="Top up"
      trailing={formatMoney(draft.amountCents)}
      disabled={draft.blocked}
      onPress={() => draft.setConfirming(true)}
    />
  );
  return (
    <Screen title="Wallet" width={computer ? 'page' : 'column'} footer={!computer && action}>
      {!online && <OfflineNotice message="This is your last known balance." />}
      <UnreadNotices />
      <Columns
        gap="xl"
        first={
          <>
            <Balance cents={wallet.balanceCents} />
            <TopUpSection wallet={wallet} draft={draft} action={computer && action} />
            {(canAutoTopUp || wallet.autoTopUp.enabled) && <AutoTopUp wallet={wallet} />}
            {(site.takesCards || wallet.cards.length > 0) && (
              <SavedCards wallet={wallet} canAdd={site.takesCards} />
            )}
          </>
        }
        second={<History userId={userId} />}
      />
      {draft.confirming && (
        <TopUpDialog
          {...props}
          amountCents={draft.amountCents}
          onClose={() => draft.setConfirming(false)}
        />
      )}
    </Screen>
  );
}

function Balance({ cents }: { cents: number }): ReactElement {
  const styles = useStyles();
  return (
    <View role="group" aria-label="Credit balance" style={styles.balance}>
      <Ink value="onHero">
        <Text>Credit balance</Text>
        <Text variant="display" figures style={styles.amount}>
          {formatMoney(cents)}
        </Text>
        <Text variant="small">Spend it at any cafe. It never expires.</Text>
      </Ink>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  balance: { padding: SPACE.xl, borderRadius: RADIUS.card, backgroundColor: colors.hero },
  amount: textSize(48, 60, 1.2),
}));
