import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomBar, LoadingPlaceholder } from '../../components';
import { WebPage } from '../../components/WebPage';
import type { ScoreBody } from '../../models/score/notes';
import scorePage from '../../webviews/generated/score.json';
import type { EditorProps } from '../EditorProps';
import { FullScreenLayout } from '../shared/FullScreenLayout';
import { NoteKeypad } from './components/NoteKeypad';
import { NoteToolbars } from './components/NoteToolbars';
import { SignatureBar } from './components/SignatureBar';
import { StaffSkeleton } from './components/StaffSkeleton';
import { useScoreViewModel } from './viewmodel/useScoreViewModel';

const PLACEHOLDER = (
  <LoadingPlaceholder>
    <StaffSkeleton />
  </LoadingPlaceholder>
);

export function ScoreEditor({
  object,
  session,
}: EditorProps<ScoreBody>): ReactElement {
  const { t } = useTranslation();
  const viewModel = useScoreViewModel({ object, session });
  const { connection, tools, isKeypadVisible } = viewModel;

  return (
    <FullScreenLayout
      object={object}
      session={session}
      variant="canvas"
      toolbar={
        <BottomBar>
          {isKeypadVisible && <NoteKeypad tools={tools} />}
          <NoteToolbars tools={tools} />
        </BottomBar>
      }
    >
      <SignatureBar body={object.body} viewModel={viewModel} />
      <WebPage
        connection={connection}
        html={scorePage.html}
        label={t('score.page')}
        placeholder={PLACEHOLDER}
      />
    </FullScreenLayout>
  );
}
