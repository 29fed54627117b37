import { ImageOff } from 'lucide-react';
import type { ReactNode } from 'react';

export function Picture({ url, size }: { url: string | null; size: 'small' | 'large' }): ReactNode {
  const className = `menu-picture ${size}`;
  return url ? (
    <img
      className={className}
      src={`${url}?size=${size}`}
      alt={size === 'large' ? 'As customers see it' : ''}
      loading="lazy"
    />
  ) : (
    <span className={className}>
      <ImageOff size={20} />
    </span>
  );
}
