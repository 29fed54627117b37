import { type ComponentType, createElement } from 'react';
import { createRoot } from 'react-dom/client';

export function mount(App: ComponentType): void {
  const root = document.getElementById('root');
  if (root) createRoot(root).render(createElement(App));
}
