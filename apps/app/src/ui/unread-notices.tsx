import type { ReactNode } from 'react';
import { markNoticesRead, useNotices } from '../state/notices';
import { Notice } from './notice';
import { toastError } from './toast-error';

/** Stays until the person says that they have seen it. */
export function UnreadNotices(): ReactNode {
  const action = { label: 'Got it', onPress: () => markNoticesRead().catch(toastError) };
  return useNotices()
    .filter(({ read }) => !read)
    .map(({ id, title, body }, at) => (
      <Notice
        key={id}
        tone="warning"
        title={title}
        message={body}
        action={at === 0 ? action : undefined}
      />
    ));
}
