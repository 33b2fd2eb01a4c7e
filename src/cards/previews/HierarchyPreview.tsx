import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, useTheme } from '../../components';
import { useMembers } from '../../hooks/useMembers';
import { useObjectTypes } from '../../hooks/useObjectTypes';
import { buildOutline, type HierarchyBody } from '../../models/outline';
import {
  PreviewContent,
  PreviewLine,
  PreviewPlaceholder,
} from './PreviewParts';
import { MAX_PREVIEW_LINES, type PreviewProps } from './PreviewProps';

// Deeper levels would leave no width for the title.
const MAX_INDENT_DEPTH = 4;

export function HierarchyPreview({
  object: { body },
}: PreviewProps<HierarchyBody>): ReactElement {
  const { t } = useTranslation();
  const { spacing } = useTheme();
  const { getType } = useObjectTypes();
  const nodes = buildOutline(body).slice(0, MAX_PREVIEW_LINES);
  const { data: membersById } = useMembers(nodes.map(node => node.id));

  if (nodes.length === 0) {
    return (
      <PreviewPlaceholder message={t('hierarchy.nodeCount', { count: 0 })} />
    );
  }
  return (
    <PreviewContent>
      {nodes.map(({ id, depth }) => {
        const member = membersById?.get(id);
        if (member === undefined) {
          return null;
        }
        const { icon, color } = getType(member.typeId);
        const marginLeft = Math.min(depth, MAX_INDENT_DEPTH) * spacing.md;
        return (
          <PreviewLine
            key={id}
            leading={
              <View style={{ marginLeft }}>
                <Icon name={icon} size={14} color={color} />
              </View>
            }
            label={member.title || t('objects.untitled')}
          />
        );
      })}
    </PreviewContent>
  );
}
