import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { go } from '../navigation/go';
import { Button } from './button';
import { EmptyState } from './states';

interface RegisterPromptProps {
  icon: LucideIcon;
  title: string;
  /** What an account would give them here. */
  message: string;
}

/** What a guest sees in place of something that needs an account. Both ways lead back here. */
export function RegisterPrompt(props: RegisterPromptProps): ReactElement {
  return (
    <EmptyState {...props}>
      <Button label="Register" onPress={() => go('Register')} />
      <Button label="Sign in" variant="secondary" onPress={() => go('SignIn')} />
    </EmptyState>
  );
}
