import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import {
  HeroHeading,
  IconTile,
  ListRow,
  RowGroup,
  useStyles,
} from '../../../components';
import { createStyles } from '../styles/ImportScreen.styles';

export function ImportIntro(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <HeroHeading
        icon="tray-arrow-down"
        color="primary"
        title={t('fileImport.intro.title')}
        message={t('fileImport.intro.message')}
      />
      <RowGroup>
        <ListRow
          leading={<IconTile icon="table" color="blue" />}
          title={t('fileImport.intro.tableTitle')}
          subtitle={t('fileImport.intro.tableDetail')}
        />
        <ListRow
          leading={<IconTile icon="language-markdown-outline" color="amber" />}
          title={t('fileImport.intro.markdownTitle')}
          subtitle={t('fileImport.intro.markdownDetail')}
        />
        <ListRow
          leading={<IconTile icon="folder-outline" color="slate" />}
          title={t('fileImport.intro.directoryTitle')}
          subtitle={t('fileImport.intro.directoryDetail')}
        />
        <ListRow
          leading={<IconTile icon="file-tree-outline" color="violet" />}
          title={t('fileImport.intro.notionTitle')}
          subtitle={t('fileImport.intro.notionDetail')}
        />
      </RowGroup>
    </ScrollView>
  );
}
