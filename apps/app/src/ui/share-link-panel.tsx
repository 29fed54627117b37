import Check from 'lucide-react-native/icons/check';
import Copy from 'lucide-react-native/icons/copy';
import ShareIcon from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { Share, StyleSheet } from 'react-native';
import { announce } from '../platform/accessibility';
import { copyText } from '../platform/clipboard';
import { hasShareSheet } from '../platform/sharing';
import { Button } from './button';
import { Row, Stack } from './layout';
import { QrCode } from './qr-code';
import { Text } from './text';

interface ShareLinkProps {
  url: string;
  /** Goes before the link in a message. */
  invitation: string;
}

export function ShareLinkPanel({ url, invitation }: ShareLinkProps): ReactElement {
  const [copied, setCopied] = useState(false);
  const copy = async (): Promise<void> => {
    const done = await copyText(url);
    setCopied(done);
    announce(done ? 'Link copied' : 'Select the link to copy it');
  };
  // A browser reports closing its share sheet as an error.
  const share = (): void =>
    void Share.share({ message: `${invitation} ${url}` }).catch(() => undefined);
  return (
    <Stack>
      <Stack gap="sm" align="center">
        <QrCode text={url} label="QR code of the link" />
        <Text
          variant="small"
          color="muted"
          centred
          selectable
          style={styles.link}
          testID="shared-link"
        >
          {url}
        </Text>
      </Stack>
      <Row gap="sm" wrap>
        {hasShareSheet() && (
          <Button label="Share link" icon={ShareIcon} size="small" grow onPress={share} />
        )}
        <Button
          label={copied ? 'Copied' : 'Copy link'}
          icon={copied ? Check : Copy}
          variant="secondary"
          size="small"
          grow
          onPress={copy}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ link: { maxWidth: '100%' } });
