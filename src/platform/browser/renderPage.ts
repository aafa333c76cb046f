import type { ReactNode } from 'react';
import { createRoot } from 'react-dom/client';

export function renderPage(content: ReactNode): void {
  const container = document.getElementById('root');
  if (!container) throw new Error('The page has no element with the id "root".');
  createRoot(container).render(content);
}
