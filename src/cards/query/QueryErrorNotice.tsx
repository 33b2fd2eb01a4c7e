import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { Notice } from '../../components';
import { createExcerpt } from '../../models/text';
import type { QueryError } from '../../services/query/queryErrors';
import type { TextEdit } from '../../services/query/textEdits';

interface QueryErrorNoticeProps {
  error: QueryError;
  onFix: (fix: TextEdit) => void;
  style?: StyleProp<ViewStyle>;
}

export function QueryErrorNotice({
  error,
  onFix,
  style,
}: QueryErrorNoticeProps): ReactElement {
  const { t } = useTranslation();
  const fix = error.fix ?? undefined;

  return (
    <Notice
      tone="error"
      title={t(error.messageKey, error.messageValues)}
      message={t(error.hintKey, error.messageValues)}
      action={
        fix && {
          label: t('query.fix', {
            replacement: createExcerpt(fix.replacement),
          }),
          icon: 'auto-fix',
          onPress: () => onFix(fix),
        }
      }
      style={style}
    />
  );
}
