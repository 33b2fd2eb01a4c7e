import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../components';

interface DirectoryNoticeProps {
  /** Null when this account has not picked a directory. */
  directoryName: string | null;
  onChoose: () => void;
}

export function DirectoryNotice({
  directoryName,
  onChoose,
}: DirectoryNoticeProps): ReactElement {
  const { t } = useTranslation();
  const reason = directoryName === null ? 'notChosen' : 'accessLost';

  return (
    <Notice
      tone="warning"
      title={t(`syncStatus.directory.${reason}.title`, {
        name: directoryName ?? '',
      })}
      message={t(`syncStatus.directory.${reason}.message`)}
      action={{
        label: t('syncStatus.directory.choose'),
        icon: 'folder-open-outline',
        onPress: onChoose,
      }}
    />
  );
}
