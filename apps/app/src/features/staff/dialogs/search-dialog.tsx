import Search from 'lucide-react-native/icons/search';
import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Dialog } from '../../../ui/dialog';
import { Stack } from '../../../ui/layout';
import { TextField } from '../../../ui/text-field';

interface SearchDialogProps {
  title: string;
  label: string;
  text: string;
  autoFocus?: boolean;
  onChangeText: (text: string) => void;
  onClose: () => void;
  children: ReactNode;
}

/** It keeps its full height, so that the box does not jump about as the results change. */
export function SearchDialog(props: SearchDialogProps): ReactElement {
  const { title, text, onClose, children, ...field } = props;
  return (
    <Dialog title={title} onClose={onClose}>
      <TextField
        {...field}
        labelInside
        icon={Search}
        autoCorrect={false}
        maxLength={80}
        value={text}
      />
      <Stack style={{ minHeight: useWindowDimensions().height }}>{children}</Stack>
    </Dialog>
  );
}
