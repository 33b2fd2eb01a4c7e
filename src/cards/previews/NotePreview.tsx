import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { AppText, Icon, useStyles } from '../../components';
import type { MarkdownBody } from '../../models/objectTypes/markdownBody';
import {
  listTextBlocks,
  type TextBlock,
} from '../../services/markdown/textBlocks';
import {
  PreviewContent,
  PreviewPlaceholder,
  PreviewText,
} from './PreviewParts';
import { MAX_PREVIEW_LINES, type PreviewProps } from './PreviewProps';
import { createStyles } from './styles/NotePreview.styles';
import { MAX_PREVIEW_TEXT_LENGTH } from './TextPreview';

function ListMarker({
  marker,
}: Required<Pick<TextBlock, 'marker'>>): ReactElement {
  switch (marker) {
    case 'bullet':
      return <Icon name="circle-small" size={16} />;
    case 'open':
      return <Icon name="checkbox-blank-outline" size={16} />;
    case 'done':
      return <Icon name="checkbox-marked" size={16} color="primary" />;
    default:
      return (
        <AppText variant="caption" color="textSecondary">
          {marker}.
        </AppText>
      );
  }
}

function PreviewBlock({ block }: { block: TextBlock }): ReactElement {
  const styles = useStyles(createStyles);
  const { marker, isQuoted, spans } = block;

  return (
    <View style={[styles.block, isQuoted && styles.quote]}>
      {marker !== undefined && <ListMarker marker={marker} />}
      <AppText
        variant="caption"
        color={isQuoted ? 'textSecondary' : 'text'}
        style={[styles.text, isQuoted && styles.italic]}
      >
        {spans.map(({ text, formats }, index) => (
          <Text key={index} style={formats.map(format => styles[format])}>
            {text}
          </Text>
        ))}
      </AppText>
    </View>
  );
}

export function NotePreview({
  object,
}: PreviewProps<MarkdownBody>): ReactElement {
  const { t } = useTranslation();
  const source = object.body.text.slice(0, MAX_PREVIEW_TEXT_LENGTH);
  const blocks = useMemo(
    () => listTextBlocks(source).slice(0, MAX_PREVIEW_LINES),
    [source],
  );

  if (blocks.length === 0) {
    return <PreviewPlaceholder message={t('previews.noText')} />;
  }
  return (
    <PreviewContent>
      <PreviewText>
        {blocks.map((block, index) => (
          <PreviewBlock key={index} block={block} />
        ))}
      </PreviewText>
    </PreviewContent>
  );
}
