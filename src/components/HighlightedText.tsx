import { Fragment, type ReactElement } from 'react';
import { Text } from 'react-native';
import type { TextRange } from '../models/search';
import { createStyles } from './styles/HighlightedText.styles';
import { useStyles } from './useStyles';

interface HighlightedTextProps {
  text: string;
  /** Sorted and disjoint. */
  ranges: readonly TextRange[];
}

/** Must be nested in a text element, such as `AppText` or a `ListRow` title, whose style it inherits. */
export function HighlightedText({
  text,
  ranges,
}: HighlightedTextProps): ReactElement {
  const styles = useStyles(createStyles);
  const plainStarts = [0, ...ranges.map(range => range.end)];

  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(plainStarts[index], start)}
          <Text style={styles.highlight}>{text.slice(start, end)}</Text>
        </Fragment>
      ))}
      {text.slice(plainStarts[ranges.length])}
    </>
  );
}
