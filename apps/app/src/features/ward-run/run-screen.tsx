import type { WardRun } from '@cafe/contract/ward-runs';
import { describeMoment } from '@cafe/domain/moment';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useEffect, useRef } from 'react';
import { goBackOr } from '../../navigation/go';
import type { ScreenProps } from '../../navigation/routes';
import { announce } from '../../platform/accessibility';
import { usePricedLines } from '../../state/cart';
import { useOnline } from '../../state/online';
import { useLeftOutOfRun, useRun } from '../../state/ward-run';
import { AllergenCorrection } from '../../ui/allergen-correction';
import { RowsCard } from '../../ui/card';
import { Row, Stack } from '../../ui/layout';
import { LinkState } from '../../ui/link-state';
import { ListRow } from '../../ui/list-row';
import { Notice } from '../../ui/notice';
import { Screen } from '../../ui/screen';
import { OfflineNotice } from '../../ui/states';
import { StatusHero } from '../../ui/status-hero';
import { Heading, Text } from '../../ui/text';
import { useBreakpoint } from '../../ui/theme';
import { Invitation } from './invitation';
import { CloseRun, HandOver, RunActions } from './run-actions';
import { RunLines } from './run-lines';

export function RunScreen({ params }: ScreenProps<'WardRun'>): ReactElement {
  const query = useRun(params.runId);
  if (!query.data) return <LinkState title="Ward run" query={query} />;
  return <Run key={query.data.id} run={query.data} />;
}

function Run({ run }: { run: WardRun }): ReactElement {
  const { name, isHost, stage, order } = run;
  const online = useOnline();
  const computer = useBreakpoint() === 'computer';
  const leftOut = useLeftOutOfRun((words) => words[run.id]);
  const { cafe, entries, itemCount, subtotalCents } = usePricedLines(run.cafeId, null, run.lines);
  const open = stage === 'open';
  const inviting = open && isHost;
  useArrivalsReadOut(run);

  const about = (
    <>
      {!online && <OfflineNotice message={`This is the run as it was at ${run.asOf.time}.`} />}
      <AllergenCorrection lines={run.lines} />
      {open && leftOut ? (
        <Notice tone="warning" title="Left out of this run" message={leftOut} />
      ) : null}
      <StageNotice run={run} />
      {cafe && (
        <RowsCard>
          <ListRow icon={MapPin} title={cafe.name} detail={describeHost(run, cafe.locationHint)} />
        </RowsCard>
      )}
    </>
  );
  const list = (
    <>
      <Heading>{itemCount === 0 ? 'Nothing added yet' : `${itemCount} in this run`}</Heading>
      {itemCount > 0 && <RunLines run={run} entries={entries} />}
      {itemCount === 0 && open && (
        <Text color="muted">Each drink appears here as it is added.</Text>
      )}
      {inviting && <CloseRun run={run} />}
      {open && !isHost && <HandOver run={run} />}
    </>
  );
  const twoColumns = computer && inviting;
  return (
    <Screen
      {...(stage === 'ordered' && order
        ? {
            hero: (
              <StatusHero
                order={order}
                whose={`${name}, paid by ${isHost ? 'you' : run.hostName}`}
              />
            ),
          }
        : { title: name, onBack: isHost ? () => goBackOr('WardRuns') : undefined })}
      width={twoColumns ? 'page' : 'column'}
      footer={
        (open || isHost) && !twoColumns && <RunActions run={run} totalCents={subtotalCents} />
      }
    >
      {twoColumns ? (
        <Row gap="xxl" align="flex-start">
          <Stack grow>
            {about}
            <Invitation run={run} />
          </Stack>
          <Stack grow>
            <RunActions run={run} totalCents={subtotalCents} />
            {list}
          </Stack>
        </Row>
      ) : (
        <>
          {about}
          {inviting && <Invitation run={run} />}
          {list}
        </>
      )}
    </Screen>
  );
}

function describeHost({ stage, isHost, hostName, closesAt, asOf }: WardRun, place: string): string {
  if (stage !== 'open') return place;
  const payer = isHost ? 'you pay' : `${hostName} pays`;
  return `Open until ${payer}, or ${describeMoment(closesAt, asOf)} at the latest`;
}

function StageNotice({
  run: { stage, isHost, hostName, order },
}: {
  run: WardRun;
}): ReactElement | null {
  if (stage === 'paying') {
    const title = isHost ? 'Your payment is not confirmed yet' : `${hostName} is paying`;
    return <Notice title={title} message="Nothing can change for now." announced />;
  }
  if (stage === 'closed')
    return <Notice title="This run has closed" message="Nothing from it is being made." />;
  if (order?.status !== 'cancelled') return null;
  return (
    <Notice
      tone="warning"
      title={`Order ${order.number} was cancelled`}
      message="The run is open again. Nothing is made until it is paid for."
      announced
    />
  );
}

function useArrivalsReadOut({ lines }: WardRun): void {
  const known = useRef(lines);
  useEffect(() => {
    const arrived = lines.filter(({ id }) => !known.current.some((line) => line.id === id));
    known.current = lines;
    if (arrived.length > 0)
      announce(arrived.map(({ name, cupName }) => `${name} added for ${cupName}.`).join(' '));
  }, [lines]);
}
