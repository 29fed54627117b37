import { Button } from '@mantine/core';
import { Printer } from 'lucide-react';
import type { ReactNode } from 'react';
import { PageHeader } from '../ui/page';
import { QrCode } from '../ui/qr-code';
import classes from './poster.module.css';
import { WithCafe } from './with-cafe';

export default function PosterPage(): ReactNode {
  return (
    <WithCafe>
      {({ id, name, locationHint }) => {
        const address = `${location.origin}/cafes/${id}`;
        return (
          <>
            <PageHeader
              title="QR poster"
              description="An A4 page for lifts, wards and the counter. Scan it once yourself before putting it up."
              back={{ to: `/cafes/${id}`, label: name }}
              actions={
                <Button leftSection={<Printer size={20} />} onClick={() => print()}>
                  Print
                </Button>
              }
            />
            <div className={classes.sheet}>
              <article className={classes.poster}>
                <h2>
                  Order ahead.
                  <br />
                  Skip the queue.
                </h2>
                <p>
                  Scan with your phone’s camera.
                  <br />
                  No app or account needed.
                </p>
                <QrCode text={address} label={`QR code for ${address}`} width="62cqw" />
                <p>
                  <strong>{name}</strong>
                  {locationHint}
                </p>
                <small>{address}</small>
              </article>
            </div>
          </>
        );
      }}
    </WithCafe>
  );
}
