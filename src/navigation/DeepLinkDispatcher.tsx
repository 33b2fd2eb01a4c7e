import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../components';
import { useActionRunner } from '../hooks/useActionRunner';
import { useAppNavigation } from '../hooks/useAppNavigation';
import { usePlatform } from '../hooks/usePlatform';
import { useRunAutomation } from '../hooks/useRunAutomation';
import { useServices } from '../hooks/useServices';
import { parseDeepLink, type DeepLink } from '../models/deepLinks';

/** Handles the link that launched the app and each later one. An action is one `case`. */
export function DeepLinkDispatcher(): null {
  const { t } = useTranslation();
  const { deepLinks } = usePlatform();
  const { openScreen } = useAppNavigation();
  const { showSnackbar } = useSnackbar();
  const { shortcutService } = useServices();
  const { runAutomation } = useRunAutomation();
  const runAction = useActionRunner();

  async function runShortcut(link: DeepLink): Promise<void> {
    const automation = await shortcutService.resolveLink(link);
    if (automation !== null) {
      await runAutomation(automation.id);
    }
  }

  const dispatchUrl = useEffectEvent((url: string) => {
    const link = parseDeepLink(url);
    switch (link?.action) {
      case 'sign-in':
        openScreen('SignInLink', {
          linkToken: link.parameters.get('token') ?? '',
        });
        break;
      case 'run':
        runAction(() => runShortcut(link));
        break;
      default:
        showSnackbar({ message: t('shell.unknownLink') });
    }
  });

  useEffect(() => {
    deepLinks.getInitialUrl().then(
      url => url !== null && dispatchUrl(url),
      error => console.warn('Failed to read the launch URL', error),
    );
    return deepLinks.subscribeToUrls(url => dispatchUrl(url));
  }, [deepLinks]);

  return null;
}
