import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppBar, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { ModeSwitch } from './components/ModeSwitch';
import { QueryMode } from './components/QueryMode';
import { SearchShortcuts } from './components/SearchShortcuts';
import { TextMode } from './components/TextMode';
import { UniverseButton } from './components/UniverseButton';
import { useSearchViewModel } from './viewmodel/useSearchViewModel';

export function SearchScreen({ route }: ScreenProps<'Search'>): ReactElement {
  const { t } = useTranslation();
  const {
    mode,
    textSearch,
    querySearch,
    setMode,
    openSavedQuery,
    repeatSearch,
  } = useSearchViewModel(route.params);
  const hasUniverse = querySearch.universe !== undefined;
  const universeButton =
    mode === 'text' ? (
      <UniverseButton
        universe={textSearch.universe}
        onSelect={universeId => textSearch.updateRequest({ universeId })}
        onSelectAll={() => textSearch.updateRequest({ universeId: undefined })}
      />
    ) : (
      <UniverseButton
        universe={querySearch.universe}
        onSelect={querySearch.selectUniverse}
      />
    );

  return (
    <Screen
      header={
        <AppBar
          title={t('shell.tabs.search')}
          trailing={hasUniverse && universeButton}
        />
      }
    >
      <ModeSwitch mode={mode} onChange={setMode} />
      {mode === 'text' ? (
        <TextMode
          textSearch={textSearch}
          idleContent={
            <SearchShortcuts
              onOpenSavedQuery={openSavedQuery}
              onRepeatSearch={repeatSearch}
              onWriteQuery={() => setMode('query')}
            />
          }
        />
      ) : (
        <QueryMode
          querySearch={querySearch}
          onOpenSavedQuery={openSavedQuery}
        />
      )}
    </Screen>
  );
}
