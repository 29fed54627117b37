import type { ReactElement, ReactNode } from 'react';

export interface FormProps {
  onSubmit: () => void;
  children: ReactNode;
}

/** Phones have no form element: autofill goes by each field, and the last field's key submits. */
export function Form({ children }: FormProps): ReactElement {
  return <>{children}</>;
}
