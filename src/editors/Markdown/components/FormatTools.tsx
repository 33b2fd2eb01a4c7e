import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { IconButton, useStyles, type IconName } from '../../../components';
import type { Format } from '../../../webviews/markdown/protocol';
import { createStyles } from '../styles/bars.styles';
import type { Tool } from '../viewmodel/useMarkdownViewModel';

const TOOLS: [Tool, IconName][] = [
  ['bold', 'format-bold'],
  ['italic', 'format-italic'],
  ['bulletList', 'format-list-bulleted'],
  ['task', 'checkbox-marked-outline'],
  ['link', 'link-variant'],
  ['quote', 'format-quote-close'],
  ['code', 'code-tags'],
  ['strikethrough', 'format-strikethrough-variant'],
  ['numberedList', 'format-list-numbered'],
  ['outdent', 'format-indent-decrease'],
  ['indent', 'format-indent-increase'],
];
const LIST_FORMATS: Format[] = ['bulletList', 'numberedList', 'task'];
const LIST_ONLY_TOOLS: Tool[] = ['indent', 'outdent'];

interface FormatToolsProps {
  activeFormats: readonly Format[];
  onSelectTool: (tool: Tool) => void;
}

export const FormatTools = memo(function FormatToolsView({
  activeFormats,
  onSelectTool,
}: FormatToolsProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isSubheading = activeFormats.includes('subheading');
  const isInList = activeFormats.some(format => LIST_FORMATS.includes(format));

  return (
    <ScrollView
      horizontal
      role="toolbar"
      alwaysBounceHorizontal={false}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.toolsScroller}
      contentContainerStyle={styles.tools}
    >
      <IconButton
        icon={isSubheading ? 'format-header-3' : 'format-header-2'}
        label={t('notes.tools.heading')}
        isSelected={isSubheading || activeFormats.includes('heading')}
        onPress={() => onSelectTool('heading')}
      />
      {TOOLS.map(([tool, icon]) => (
        <IconButton
          key={tool}
          icon={icon}
          label={t(`notes.tools.${tool}`)}
          isSelected={activeFormats.some(format => format === tool)}
          disabled={!isInList && LIST_ONLY_TOOLS.includes(tool)}
          onPress={() => onSelectTool(tool)}
        />
      ))}
    </ScrollView>
  );
});
