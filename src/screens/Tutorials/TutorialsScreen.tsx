import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { formatWatchedCount } from '../../cards/tutorials/labels';
import {
  Notice,
  QueryBoundary,
  RowGroup,
  Screen,
  ScreenHeader,
  SectionHeader,
  useStyles,
} from '../../components';
import { TutorialRow } from './components/TutorialRow';
import { UpNextCard } from './components/UpNextCard';
import { createStyles } from './styles/TutorialsScreen.styles';
import { useTutorialsViewModel } from './viewmodel/useTutorialsViewModel';

export function TutorialsScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { query, nextTutorial, otherTutorials, playTutorial, goBack } =
    useTutorialsViewModel();

  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('tutorials.title')} onBack={goBack} />}
    >
      <QueryBoundary query={query}>
        {tutorials => (
          <>
            {nextTutorial ? (
              <>
                <SectionHeader label={t('tutorials.upNext')} />
                <UpNextCard
                  tutorial={nextTutorial}
                  onPress={() => playTutorial(nextTutorial.id)}
                />
              </>
            ) : (
              <Notice
                tone="success"
                title={t('tutorials.allWatched')}
                message={t('tutorials.allWatchedHint')}
                style={styles.notice}
              />
            )}
            <SectionHeader
              label={t(nextTutorial ? 'tutorials.more' : 'tutorials.all')}
              detail={formatWatchedCount(tutorials)}
            />
            <RowGroup inset="text">
              {otherTutorials.map(tutorial => (
                <TutorialRow
                  key={tutorial.id}
                  tutorial={tutorial}
                  onPress={() => playTutorial(tutorial.id)}
                />
              ))}
            </RowGroup>
          </>
        )}
      </QueryBoundary>
    </Screen>
  );
}
