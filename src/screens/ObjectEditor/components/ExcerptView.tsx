import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Button, Icon, useStyles } from '../../../components';
import { useFieldFormatter } from '../../../hooks/useFieldFormatter';
import { useFieldLabels } from '../../../hooks/useFieldLabels';
import type { FieldValue } from '../../../models/fields';
import { findTaskStatus } from '../../../models/objectTypes/task';
import type { DataObject } from '../../../models/records';
import {
  isEmptyExcerpt,
  type ContentExcerpt,
} from '../../../services/history/compareVersions';
import type { ColorName } from '../../../theme';
import { createStyles } from '../styles/History.styles';

const INITIAL_LINE_LIMIT = 12;
const LINE_PAGE_SIZE = 100;
const TASK_LINE_PATTERN = /^- \[([ x])\] (.*)$/;

function BodyLine({
  line,
  color,
}: {
  line: string;
  color: ColorName;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const [, mark, text] = TASK_LINE_PATTERN.exec(line) ?? [];
  if (text === undefined) {
    return (
      <AppText selectable variant="secondary" color={color}>
        {line}
      </AppText>
    );
  }

  const isDone = mark === 'x';
  return (
    <View
      accessible
      aria-label={t(isDone ? 'history.doneItem' : 'history.openItem', { text })}
      style={styles.taskLine}
    >
      <Icon
        name={isDone ? 'checkbox-marked-outline' : 'checkbox-blank-outline'}
        size={20}
        color={color}
      />
      <AppText variant="secondary" color={color} style={styles.taskText}>
        {text}
      </AppText>
    </View>
  );
}

interface ExcerptViewProps {
  label: string;
  excerpt: ContentExcerpt;
  color?: ColorName;
  /** The object that `excerpt` is from. */
  object: DataObject;
}

export function ExcerptView({
  label,
  excerpt,
  color = 'text',
  object,
}: ExcerptViewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { title, fields, lines } = excerpt;
  const { formatFieldValue } = useFieldFormatter(Object.values(fields));
  const getFieldLabel = useFieldLabels(object);
  const [lineLimit, setLineLimit] = useState(INITIAL_LINE_LIMIT);

  function formatValue(key: string, value: FieldValue): string {
    const status = findTaskStatus(object.typeId, key, value);
    return status
      ? t(`fields.task.statuses.${status}`)
      : formatFieldValue(value);
  }

  const properties = [
    ...(title === null ? [] : [{ name: t('editor.title'), text: title }]),
    ...Object.entries(fields).map(([key, value]) => ({
      name: getFieldLabel(key),
      text: formatValue(key, value),
    })),
  ].filter(property => property.name !== null);

  return (
    <View style={styles.excerpt}>
      <AppText variant="caption" color="textSecondary">
        {label}
      </AppText>
      {properties.map(({ name, text }, index) => (
        <AppText key={index} variant="secondary">
          {name}{' '}
          <AppText variant="secondaryStrong" color={color}>
            {text || t('fields.empty')}
          </AppText>
        </AppText>
      ))}
      {lines.slice(0, lineLimit).map((line, index) => (
        <BodyLine key={index} line={line} color={color} />
      ))}
      {lines.length > lineLimit && (
        <Button
          variant="text"
          isCompact
          label={t('history.moreLines', { count: lines.length - lineLimit })}
          onPress={() => setLineLimit(lineLimit + LINE_PAGE_SIZE)}
        />
      )}
      {isEmptyExcerpt(excerpt) && (
        <AppText variant="secondary" color="textSecondary">
          {t('history.linesAbsent')}
        </AppText>
      )}
    </View>
  );
}
