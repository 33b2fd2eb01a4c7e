import type { ReactElement } from 'react';
import { View } from 'react-native';
import { AppText, useStyles } from '../../components';
import { getDateText } from '../../models/eventRange';
import type { TextBody } from '../../models/objectTypes/textBody';
import { createExcerpt } from '../../models/text';
import { DuePill } from '../DuePill';
import { StatusPill } from '../StatusPill';
import { PreviewContent, PreviewText } from './PreviewParts';
import type { PreviewProps } from './PreviewProps';
import { createStyles } from './styles/Preview.styles';

export function TaskPreview({ object }: PreviewProps<TextBody>): ReactElement {
  const styles = useStyles(createStyles);
  const { status } = object.fields;
  const due = getDateText(object.fields.due);

  return (
    <PreviewContent>
      <View style={styles.pills}>
        {status !== 'done' && due !== null && <DuePill due={due} />}
        <StatusPill value={status} />
      </View>
      <PreviewText>
        <AppText variant="caption" color="textSecondary">
          {createExcerpt(object.body.text)}
        </AppText>
      </PreviewText>
    </PreviewContent>
  );
}
