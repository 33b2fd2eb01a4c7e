import type { ReactElement } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  ConfirmDialog,
  Icon,
  Notice,
  Touchable,
  useIsTextLarge,
  useStyles,
} from '../../../components';
import { useIsWindowNarrow } from '../../../hooks/useIsWindowNarrow';
import { createStyles } from '../styles/AccountCard.styles';
import { useAccountViewModel } from '../viewmodel/useAccountViewModel';

export function AccountCard(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const isNarrow = useIsWindowNarrow();
  const isStacked = useIsTextLarge();
  const viewModel = useAccountViewModel();
  const { email, entitlement, unsyncedChanges } = viewModel;

  return (
    <Card style={[styles.card, !isStacked && styles.inlineCard]}>
      <Touchable
        feedback="fade"
        onPress={viewModel.openUpgrade}
        style={[styles.identity, !isStacked && styles.inlineIdentity]}
      >
        {!isNarrow && (
          <View aria-hidden style={styles.avatar}>
            {email === null ? (
              <Icon name="account-outline" color="primaryStrong" />
            ) : (
              <AppText
                variant="bodyStrong"
                color="primaryStrong"
                allowFontScaling={false}
              >
                {email[0].toUpperCase()}
              </AppText>
            )}
          </View>
        )}
        <View style={styles.labels}>
          <AppText
            variant="bodyMedium"
            numberOfLines={1}
            ellipsizeMode="middle"
          >
            {email ?? t('account.signedOut')}
          </AppText>
          {entitlement && (
            <AppText variant="caption" color="textSecondary">
              <Trans
                i18nKey={`account.plans.${entitlement}`}
                components={{
                  action: (
                    <AppText variant="captionMedium" color="primaryStrong" />
                  ),
                }}
              />
            </AppText>
          )}
        </View>
      </Touchable>
      {email === null ? (
        <Button
          isCompact
          label={t('account.signIn')}
          onPress={viewModel.openSignIn}
        />
      ) : (
        <Button
          variant="outlined"
          isCompact
          label={t('account.signOut.action')}
          onPress={viewModel.openSignOutDialog}
        />
      )}
      <ConfirmDialog
        isVisible={unsyncedChanges !== null}
        icon="logout"
        title={t('account.signOut.title')}
        message={t('account.signOut.message')}
        confirmLabel={t('account.signOut.action')}
        onConfirm={viewModel.confirmSignOut}
        onClose={viewModel.closeSignOutDialog}
        onHidden={viewModel.completeSignOut}
      >
        {unsyncedChanges?.hasChanges && (
          <Notice
            tone="warning"
            title={unsyncedChanges.message}
            message={t('account.signOut.unsyncedHint')}
          />
        )}
      </ConfirmDialog>
    </Card>
  );
}
