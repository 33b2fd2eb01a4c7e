import type { IconTileProps } from '../../components/IconTile';
import type { ExportFormat } from '../../models/exports';

export const FORMAT_TILES: Record<ExportFormat, IconTileProps> = {
  backup: { icon: 'archive-outline', color: 'emerald' },
  json: { icon: 'code-json', color: 'violet' },
  markdownArchive: { icon: 'language-markdown-outline', color: 'amber' },
  markdown: { icon: 'language-markdown-outline', color: 'amber' },
  csv: { icon: 'table', color: 'blue' },
};
