import { useTranslation } from 'react-i18next';
import { useSnackbar } from '../../../components';
import { useActionRunner } from '../../../hooks/useActionRunner';
import { usePlatform } from '../../../hooks/usePlatform';
import {
  formatDecimalCoordinates,
  type Coordinates,
} from '../../../models/coordinates';

export function useCopyCoordinates(): (coordinates: Coordinates) => void {
  const { t } = useTranslation();
  const { clipboard } = usePlatform();
  const { showSnackbar } = useSnackbar();
  const runAction = useActionRunner();

  return coordinates =>
    runAction(async () => {
      await clipboard.writeText(formatDecimalCoordinates(coordinates));
      showSnackbar({ message: t('location.copied') });
    });
}
