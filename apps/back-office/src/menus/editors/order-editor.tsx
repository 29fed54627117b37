import { Button, Text } from '@mantine/core';
import { GripVertical } from 'lucide-react';
import { type ReactNode, useRef } from 'react';
import { api } from '../../api/api';
import { Rows } from '../../ui/rows';
import { useSaveForm } from '../../ui/use-save-form';
import { type Part, useCafeId } from '../use-menu';
import { EditorForm } from './editor-drawer';
import { ListButtons, moved } from './list-buttons';

interface OrderEditorProps {
  /** `null` when the parts are the categories. */
  categoryId: string | null;
  parts: Part[];
  onDone(): void;
}

export function OrderEditor({ categoryId, parts, onDone }: OrderEditorProps): ReactNode {
  const params = { cafeId: useCafeId() };
  const names = new Map(parts.map(({ id, name }) => [id, name]));
  const seenIds = [...names.keys()];
  // Someone else may add or archive a part meanwhile.
  const current = (ids: string[]): string[] => [
    ...new Set([...ids.filter((id) => names.has(id)), ...seenIds]),
  ];
  const editor = useSaveForm({
    values: { seenIds, ids: seenIds },
    save: (order) =>
      api('PUT /api/admin/cafes/:cafeId/menu/order', {
        params,
        body: { ...order, categoryId, ids: current(order.ids) },
      }),
    doneMessage: 'Order saved',
    onSaved: onDone,
  });
  const ids = current(editor.form.values.ids);
  const setIds = (next: string[]): void => editor.form.setFieldValue('ids', next);
  const dragged = useRef<string | null>(null);
  const sort = (): void =>
    setIds(
      parts
        .toSorted((a, b) => a.name.localeCompare(b.name, 'en-AU', { numeric: true }))
        .map(({ id }) => id),
    );

  return (
    <EditorForm
      of={editor}
      onDone={onDone}
      actions={
        <Button variant="default" onClick={sort}>
          Sort A to Z
        </Button>
      }
    >
      <Text c="dimmed">Drag a row, or use its arrows.</Text>
      <Rows>
        {ids.map((id, place) => (
          <li
            key={id}
            className="menu-row"
            style={{ paddingBlock: 0, cursor: 'grab' }}
            draggable
            onDragStart={() => {
              dragged.current = id;
            }}
            onDragEnd={() => {
              dragged.current = null;
            }}
            onDragOver={(event) => {
              if (dragged.current === null) return;
              event.preventDefault();
              if (dragged.current !== id) setIds(moved(ids, ids.indexOf(dragged.current), place));
            }}
          >
            <span className="menu-row-main">
              <GripVertical size={18} color="var(--muted)" />
              {names.get(id)}
            </span>
            <ListButtons name={names.get(id) ?? ''} list={ids} place={place} onChange={setIds} />
          </li>
        ))}
      </Rows>
    </EditorForm>
  );
}
