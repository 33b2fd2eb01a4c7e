import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { WebPage } from '../../components/WebPage';
import type { MarkdownBody } from '../../models/objectTypes/markdownBody';
import markdownPage from '../../webviews/generated/markdown.json';
import type { EditorProps } from '../EditorProps';
import { FullScreenLayout } from '../shared/FullScreenLayout';
import { EditingBar } from './components/EditingBar';
import { FindBar } from './components/FindBar';
import { ImageSender } from './components/ImageSender';
import { InlineLinkPicker } from './components/InlineLinkPicker';
import { TextSkeleton } from './components/TextSkeleton';
import { useMarkdownViewModel } from './viewmodel/useMarkdownViewModel';

interface MarkdownEditorProps extends EditorProps<MarkdownBody> {
  /** Offers the source view and the reading view. */
  hasViewModes?: boolean;
}

const PLACEHOLDER = <TextSkeleton />;

export function MarkdownEditor({
  object,
  session,
  hasViewModes = true,
}: MarkdownEditorProps): ReactElement {
  const { t } = useTranslation();
  const viewModel = useMarkdownViewModel({ object, session });
  const { find } = viewModel;

  return (
    <FullScreenLayout
      object={object}
      session={session}
      variant="text"
      onSubmitTitle={viewModel.focusText}
      toolbar={
        find.isOpen ? (
          <FindBar find={find} />
        ) : (
          <EditingBar viewModel={viewModel} hasViewModes={hasViewModes} />
        )
      }
    >
      <WebPage
        connection={viewModel.connection}
        html={markdownPage.html}
        label={t('notes.page')}
        placeholder={PLACEHOLDER}
      />
      {viewModel.requestedAssetKeys.map(assetKey => (
        <ImageSender
          key={assetKey}
          assetKey={assetKey}
          sendMessage={viewModel.sendMessage}
        />
      ))}
      <InlineLinkPicker objectId={object.id} picker={viewModel.linkPicker} />
    </FullScreenLayout>
  );
}

export function NoteEditor(props: EditorProps<MarkdownBody>): ReactElement {
  return <MarkdownEditor {...props} hasViewModes={false} />;
}
