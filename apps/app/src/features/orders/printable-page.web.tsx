import Printer from 'lucide-react-native/icons/printer';
import { type ReactElement, useRef } from 'react';
import { Button } from '../../ui/button';
import { Dialog } from '../../ui/dialog';
import { RADIUS } from '../../ui/tokens';
import type { PrintablePageProps } from './printable-page';

const FRAME = { width: '100%', height: '62vh', border: 0, borderRadius: RADIUS.picture };

/** The frame may print but not run scripts. */
export function PrintablePage({ title, html, onClose }: PrintablePageProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);
  const print = (): void => frame.current?.contentWindow?.print();
  return (
    <Dialog
      title={title}
      onClose={onClose}
      footer={<Button label="Print or save as PDF" icon={Printer} onPress={print} />}
    >
      <iframe
        ref={frame}
        title={title}
        srcDoc={html}
        sandbox="allow-same-origin allow-modals"
        style={FRAME}
      />
    </Dialog>
  );
}
