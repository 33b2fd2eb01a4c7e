import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Notice,
  Screen,
  ScreenHeader,
  useStyles,
} from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { ImportContent } from './components/ImportContent';
import { createStyles } from './styles/ImportScreen.styles';
import { useImportViewModel } from './viewmodel/useImportViewModel';

function ImportFlow({ universeId }: { universeId?: string }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const viewModel = useImportViewModel(universeId);
  const { progress, errorMessage, primaryAction, secondaryAction, goBack } =
    viewModel;

  return (
    <Screen
      header={<ScreenHeader title={t('fileImport.title')} onBack={goBack} />}
      footer={
        progress === null && (
          <>
            <Button {...primaryAction} />
            {secondaryAction && (
              <Button variant="outlined" {...secondaryAction} />
            )}
          </>
        )
      }
    >
      {errorMessage !== null && (
        <Notice
          tone="error"
          title={t('fileImport.failed')}
          message={errorMessage}
          style={styles.error}
        />
      )}
      <ImportContent viewModel={viewModel} />
    </Screen>
  );
}

/** Navigation reuses the screen with new params. The key discards the previous destination. */
export function ImportScreen({
  route: { params },
}: ScreenProps<'Import'>): ReactElement {
  return <ImportFlow key={params?.universeId} {...params} />;
}
