import type { ReactElement } from 'react';
import type { FormProps } from './form';

/** A real form, which password managers look for. Its hidden button lets Enter submit it. */
export function Form({ onSubmit, children }: FormProps): ReactElement {
  return (
    <form
      noValidate
      style={{ display: 'contents' }}
      onSubmit={(event) => {
        event.preventDefault();
        onSubmit();
      }}
    >
      {children}
      <button type="submit" hidden />
    </form>
  );
}
