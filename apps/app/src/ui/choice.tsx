import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { RowsCard } from './card';
import { Icon } from './icon';
import { Row, Stack } from './layout';
import { Tappable } from './tappable';
import { Text } from './text';
import { makeStyles } from './theme';
import { RADIUS, SPACE, TARGET } from './tokens';

type Kind = 'radio' | 'checkbox' | 'switch';

interface ChoiceRowProps {
  kind: Kind;
  label: string;
  detail?: string;
  /** Stands out under the label. */
  warning?: string;
  /** A price or a badge at the far end. */
  trailing?: ReactNode;
  checked: boolean;
  disabled?: boolean;
  onPress: () => void;
}

/** A radio, checkbox or switch whose whole row is the target. */
export function ChoiceRow(props: ChoiceRowProps): ReactElement {
  const { kind, label, detail, warning, trailing, checked, ...rest } = props;
  const styles = useStyles();
  const mark = <ChoiceMark kind={kind} checked={checked} />;
  return (
    <Tappable role={kind} aria-checked={checked} {...rest} style={styles.row}>
      {kind !== 'switch' && mark}
      <Row spread wrap grow gap="xs">
        <Stack gap="none" style={styles.words}>
          <Text>{label}</Text>
          {detail ? (
            <Text variant="small" color="muted">
              {detail}
            </Text>
          ) : null}
          {warning ? (
            <Text variant="smallStrong" color="danger">
              {warning}
            </Text>
          ) : null}
        </Stack>
        {typeof trailing === 'string' ? (
          <Text variant={checked ? 'strong' : 'body'} color={checked ? 'text' : 'muted'} figures>
            {trailing}
          </Text>
        ) : (
          trailing
        )}
      </Row>
      {kind === 'switch' && mark}
    </Tappable>
  );
}

export function ChoiceMark({ kind, checked }: { kind: Kind; checked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, styles[kind], checked && styles.checked]}>
      {kind === 'radio' && checked && <View style={styles.dot} />}
      {kind === 'checkbox' && checked && <Icon icon={Check} color="onPrimary" size={18} />}
      {kind === 'switch' && <View style={[styles.thumb, checked && styles.thumbOn]} />}
    </View>
  );
}

interface ChoiceGroupProps extends ViewProps {
  label: string;
  kind: 'radio' | 'checkbox';
  /** A card of `ChoiceRow`s, a wrapping row of `Chip`s, or a bare stack. */
  layout?: 'rows' | 'chips' | 'stack';
  invalid?: boolean;
}

export function ChoiceGroup(props: ChoiceGroupProps): ReactElement {
  const { label, kind, layout, invalid, ...rest } = props;
  const styles = useStyles();
  const group: ViewProps = {
    role: kind === 'radio' ? 'radiogroup' : 'group',
    'aria-label': label,
    ...(invalid && kind === 'radio' && { 'aria-invalid': true }),
  };
  if (layout === 'chips') return <Row gap="sm" wrap {...group} {...rest} />;
  if (layout === 'stack') return <Stack {...group} {...rest} />;
  return <RowsCard {...group} {...rest} style={[invalid && styles.invalid, rest.style]} />;
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    minHeight: TARGET.least + SPACE.xs,
    paddingVertical: SPACE.sm,
    borderRadius: SPACE.xs,
  },
  invalid: { borderColor: colors.danger, boxShadow: `0 0 0 1px ${colors.danger}` },
  words: { flexShrink: 1 },
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderColor: colors.outline,
  },
  radio: { borderRadius: RADIUS.round },
  checkbox: { borderRadius: 6 },
  switch: { width: 52, height: 32, padding: 3, borderRadius: RADIUS.round },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
  dot: { width: 8, height: 8, borderRadius: RADIUS.round, backgroundColor: colors.onPrimary },
  thumb: {
    width: 22,
    height: 22,
    alignSelf: 'flex-start',
    borderRadius: RADIUS.round,
    backgroundColor: colors.outline,
  },
  thumbOn: { alignSelf: 'flex-end', backgroundColor: colors.onPrimary },
}));
