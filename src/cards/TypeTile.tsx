import type { ReactElement } from 'react';
import { IconTile, type IconTileProps } from '../components/IconTile';
import { useObjectTypes } from '../hooks/useObjectTypes';

interface TypeTileProps extends Pick<IconTileProps, 'size'> {
  typeId: string;
}

export function TypeTile({ typeId, size }: TypeTileProps): ReactElement {
  const { icon, color } = useObjectTypes().getType(typeId);
  return <IconTile icon={icon} color={color} size={size} />;
}
