import type { Ticket } from '@cafe/contract/counter';
import { STATUS_LABELS } from '@cafe/domain/order-status';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip } from '../../ui/chip';
import { Row } from '../../ui/layout';
import { useBreakpoint } from '../../ui/theme';
import { SPACE } from '../../ui/tokens';
import { StageColumn, type StageColumnProps } from './stage-column';
import { STAGES, type Stage } from './ticket-words';

type StagesProps = Omit<StageColumnProps, 'stage'>;

/** Three columns, or on a phone one at a time. */
export function Stages({ tickets, later, ...rest }: StagesProps): ReactElement {
  const phone = useBreakpoint() === 'phone';
  const [chosen, setChosen] = useState<Stage>('received');
  const at = (stage: Stage): Ticket[] => tickets.filter(({ status }) => status === stage);
  return (
    <>
      {phone && (
        <Row gap="xs" wrap role="tablist" aria-label="Stage" style={styles.tabs}>
          {STAGES.map((stage) => (
            <Chip
              key={stage}
              role="tab"
              label={`${STATUS_LABELS[stage]} ${at(stage).length}`}
              selected={stage === chosen}
              onPress={() => setChosen(stage)}
              style={styles.tab}
            />
          ))}
        </Row>
      )}
      <Row align="stretch" style={styles.columns}>
        {(phone ? [chosen] : STAGES).map((stage) => (
          <StageColumn
            key={stage}
            stage={stage}
            tickets={at(stage)}
            later={stage === 'received' ? later : []}
            {...rest}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  tabs: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  tab: { flexGrow: 1, paddingHorizontal: 0 },
  // At least room for one ticket. A phone ignores `flexBasis` along a scroll.
  columns: { flexGrow: 1, height: 260, paddingHorizontal: SPACE.lg },
});
