import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Button,
  QueryBoundary,
  Screen,
  ScreenHeader,
  TextField,
  useStyles,
} from '../../components';
import { MAX_UNIVERSE_NAME_LENGTH } from '../../models/limits';
import type { ScreenProps } from '../../navigation/types';
import { TemplateContents } from './components/TemplateContents';
import { TemplateIllustration } from './components/TemplateIllustration';
import { TemplateStoreProvider } from './components/TemplateStoreProvider';
import { createStyles } from './styles/TemplatePreviewScreen.styles';
import { useTemplatePreviewViewModel } from './viewmodel/useTemplatePreviewViewModel';

export function TemplatePreviewScreen(
  props: ScreenProps<'TemplatePreview'>,
): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const viewModel = useTemplatePreviewViewModel(props);
  const { data } = viewModel.templateQuery;

  return (
    <Screen
      isScrollable
      header={
        <ScreenHeader
          title={data?.name ?? t('templates.preview.title')}
          onBack={viewModel.goBack}
        />
      }
      footer={
        data && (
          <Button
            label={t('templates.preview.use')}
            isLoading={viewModel.isCreating}
            onPress={viewModel.submitForm}
          />
        )
      }
    >
      <QueryBoundary query={viewModel.templateQuery}>
        {template => (
          <>
            <View style={styles.summary}>
              <TemplateIllustration
                template={template}
                style={styles.illustration}
              />
              <AppText color="textSecondary">{template.description}</AppText>
              <TextField
                label={t('templates.preview.name')}
                placeholder={template.name}
                maxLength={MAX_UNIVERSE_NAME_LENGTH}
                enterKeyHint="done"
                value={viewModel.name}
                onChangeText={viewModel.setName}
              />
            </View>
            <TemplateStoreProvider template={template} today={viewModel.today}>
              <TemplateContents payload={template.payload} />
            </TemplateStoreProvider>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
