import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import {
  AppText,
  Button,
  Notice,
  Screen,
  TextField,
  useStyles,
} from '../../components';
import { TopBar } from '../../components/TopBar';
import { SignInHero } from './components/SignInHero';
import { createStyles } from './styles/SignInScreen.styles';
import { useSignInViewModel } from './viewmodel/useSignInViewModel';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const viewModel = useSignInViewModel();
  const { variant } = viewModel;

  return (
    <Screen
      isFullWidth
      background="surface"
      header={
        <TopBar statusBarStyle="light-content" style={styles.statusBar} />
      }
    >
      <ScrollView
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <SignInHero />
        <View style={styles.panel}>
          <View style={styles.form}>
            <View style={styles.heading}>
              <AppText role="heading" variant="title">
                {t(`signIn.${variant}.title`)}
              </AppText>
              <AppText variant="secondary" color="textSecondary">
                {t(`signIn.${variant}.message`)}
              </AppText>
            </View>
            <TextField
              label={t('signIn.email')}
              icon="email-outline"
              placeholder={t('signIn.emailPlaceholder')}
              autoCapitalize="none"
              autoComplete="email"
              autoCorrect={false}
              enterKeyHint="send"
              inputMode="email"
              value={viewModel.email}
              error={viewModel.validationMessage}
              onChangeText={viewModel.changeEmail}
              onSubmitEditing={viewModel.sendCode}
            />
            {viewModel.errorMessage ? (
              <Notice tone="error" title={viewModel.errorMessage} />
            ) : null}
            <Button
              label={t('signIn.sendCode')}
              isLoading={viewModel.isSending}
              onPress={viewModel.sendCode}
            />
            <View style={styles.separator}>
              <View style={styles.separatorLine} />
              <AppText variant="caption" color="textSecondary">
                {t('signIn.or')}
              </AppText>
              <View style={styles.separatorLine} />
            </View>
            <Button
              variant="outlined"
              label={t(`signIn.${variant}.skip`)}
              onPress={viewModel.skipSignIn}
            />
            <AppText
              variant="caption"
              color="textSecondary"
              style={styles.footnote}
            >
              {t('signIn.skipHint')}
            </AppText>
          </View>
        </View>
      </ScrollView>
    </Screen>
  );
}
