import type { ReactElement } from 'react';
import { Text } from 'react-native';
import { useStyles } from '../../components';
import { listSyntaxSegments } from '../../services/query/syntaxSegments';
import type { Span } from '../../services/query/tokenizer';
import { createStyles } from './styles/QuerySyntax.styles';

interface QuerySyntaxProps {
  text: string;
  errorSpan?: Span | null;
}

/** Must be nested in a text element. */
export function QuerySyntax({
  text,
  errorSpan = null,
}: QuerySyntaxProps): ReactElement {
  const styles = useStyles(createStyles);
  return (
    <>
      {listSyntaxSegments(text, errorSpan).map((segment, index) => (
        <Text key={index} style={styles[segment.kind]}>
          {segment.text}
        </Text>
      ))}
    </>
  );
}
