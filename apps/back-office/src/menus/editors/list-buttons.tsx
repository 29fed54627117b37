import { ActionIcon, Group, VisuallyHidden } from '@mantine/core';
import { ArrowDown, ArrowUp, type LucideIcon, X } from 'lucide-react';
import { type ReactNode, useState } from 'react';

interface ListButtonsProps<Entry> {
  name: string;
  list: Entry[];
  place: number;
  removable?: boolean;
  onChange(list: Entry[]): void;
}

export function moved<Entry>(list: Entry[], from: number, to: number): Entry[] {
  return list.toSpliced(from, 1).toSpliced(to, 0, ...list.slice(from, from + 1));
}

/** Moves or removes one entry of a list. */
export function ListButtons<Entry>({
  name,
  list,
  place,
  removable,
  onChange,
}: ListButtonsProps<Entry>): ReactNode {
  const [news, setNews] = useState('');
  const moveButton = (way: string, Icon: LucideIcon, to: number): ReactNode => {
    // Not `disabled`, which would drop the keyboard's focus on reaching the end of the list.
    const atEnd = to < 0 || to >= list.length;
    const move = (): void => {
      onChange(moved(list, place, to));
      setNews(`${name} is ${to + 1} of ${list.length}`);
    };
    return (
      <ActionIcon
        variant="subtle"
        size={44}
        aria-label={`Move ${name} ${way}`}
        aria-disabled={atEnd}
        opacity={atEnd ? 0.35 : 1}
        onClick={atEnd ? undefined : move}
      >
        <Icon size={18} />
      </ActionIcon>
    );
  };
  return (
    <Group gap={0} wrap="nowrap">
      {moveButton('up', ArrowUp, place - 1)}
      {moveButton('down', ArrowDown, place + 1)}
      {removable && (
        <ActionIcon
          variant="subtle"
          color="red"
          size={44}
          aria-label={`Remove ${name}`}
          onClick={() => onChange(list.toSpliced(place, 1))}
        >
          <X size={18} />
        </ActionIcon>
      )}
      <VisuallyHidden aria-live="polite">{news}</VisuallyHidden>
    </Group>
  );
}
