import type { WardRun } from '@cafe/contract/ward-runs';
import QrCodeIcon from 'lucide-react-native/icons/qr-code';
import { type ReactElement, useState } from 'react';
import { sharedLink } from '../../state/shared-link';
import { linkOfRun } from '../../state/ward-run';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { Dialog } from '../../ui/dialog';
import { ShareLink } from '../../ui/share-link';
import { Heading, Text } from '../../ui/text';
import { useBreakpoint } from '../../ui/theme';

const TITLE = 'Invite colleagues';

/** On a phone it makes way for the list, but never while a colleague may be scanning it. */
export function Invitation({ run }: { run: WardRun }): ReactElement {
  const computer = useBreakpoint() === 'computer';
  const [startedEmpty] = useState(run.lines.length === 0);
  const [asked, setAsked] = useState(false);
  const content = (
    <>
      <Text color="muted">They scan the code or open the link, and need no account.</Text>
      <ShareLink
        url={sharedLink('JoinRun', linkOfRun(run.id))}
        invitation={`I’m doing a cafe run for ${run.name}. Add yours:`}
      />
    </>
  );
  if (computer || (startedEmpty && !run.lines.some(({ canEdit }) => canEdit))) {
    return (
      <Card>
        <Heading>{TITLE}</Heading>
        {content}
      </Card>
    );
  }
  return (
    <>
      <Button
        label={TITLE}
        icon={QrCodeIcon}
        variant="secondary"
        size="small"
        onPress={() => setAsked(true)}
      />
      {asked && (
        <Dialog title={TITLE} onClose={() => setAsked(false)}>
          {content}
        </Dialog>
      )}
    </>
  );
}
