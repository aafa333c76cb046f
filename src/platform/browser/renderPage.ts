import type { ReactNode } from 'react';
import { createRoot, type Root } from 'react-dom/client';

export function renderPage(content: ReactNode): Root {
  const container = document.getElementById('root');
  if (!container) throw new Error('The page has no element with the id "root".');
  const root = createRoot(container);
  root.render(content);
  return root;
}
