import { createPageRoot } from '../createPageRoot';
import { PreviewPage } from './PreviewPage';
import './panel.css';

export function startPanel(): void {
  createPageRoot().render(<PreviewPage />);
}
