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
import { Columns } from '../../ui/columns';
import { RegisterPrompt } from '../../ui/register-prompt';
import { Screen } from '../../ui/screen';
import { OfflineNotice, QueryState } from '../../ui/states';
import { Ink, Text } from '../../ui/text';
import { makeStyles } from '../../ui/theme';
import { RADIUS, SPACE } from '../../ui/tokens';
import { UnreadNotices } from '../../ui/unread-notices';
import { AutoTopUp } from './auto-top-up';
import { History } from './history';
import { SavedCards } from './saved-cards';
import { TopUpSection } from './top-up-section';

export function WalletScreen(): ReactElement {
  const user = useUser();
  const siteQuery = useSite();
  const walletQuery = useWallet();
  useRefreshOnArrival('wallet');
  return (
    <Screen title="Wallet" width="page">
      {user ? (
        <QueryState query={walletQuery}>
          {(wallet) => (
            <QueryState query={siteQuery}>
              {(site) => <Contents userId={user.id} site={site} wallet={wallet} />}
            </QueryState>
          )}
        </QueryState>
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

function Contents(props: { userId: string; site: Site; wallet: Wallet }): ReactElement {
  const { userId, site, wallet } = props;
  const online = useOnline();
  const canAutoTopUp = site.takesCards && wallet.topUpAmountsCents.length > 0;
  return (
    <>
      {!online && <OfflineNotice message="This is your last known balance." />}
      <UnreadNotices />
      <Columns
        first={
          <>
            <Balance cents={wallet.balanceCents} />
            <TopUpSection {...props} />
            {(canAutoTopUp || wallet.autoTopUp.enabled) && <AutoTopUp wallet={wallet} />}
            {(site.takesCards || wallet.cards.length > 0) && (
              <SavedCards wallet={wallet} canAdd={site.takesCards} />
            )}
          </>
        }
        second={<History userId={userId} />}
      />
    </>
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
  amount: textSize(48, 60),
}));
