import { createRoot, type Root } from 'react-dom/client';

export function createPageRoot(): Root {
  const container = document.getElementById('root');
  if (!container) {
    throw new Error('Element not found: id=root');
  }
  return createRoot(container);
}
