import { useContext, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  AddButton,
  Screen,
  useStyles,
  type ButtonAction,
} from '../../components';
import type { EditorProps } from '../EditorProps';
import { AutomationButtons } from './automations/AutomationButtons';
import { EditorHeaderContext } from './EditorHeaderContext';
import { LinksPanel } from './links/LinksPanel';
import { ObjectFieldsButton, ObjectFieldsCard } from './ObjectFields';
import { ObjectSubtitle } from './ObjectSubtitle';
import { createStyles } from './styles/DocumentLayout.styles';
import { TitleInput } from './TitleInput';
import { useTitleHeight } from './useTitleHeight';

interface DocumentLayoutProps extends EditorProps {
  /** Precedes the title, such as a task's checkbox. */
  titleControl?: ReactNode;
  hasSubtitle?: boolean;
  /** Replaces the time of the last edit, such as "6 pairs". */
  subtitleDetail?: string;
  /** Shows the round add button. */
  addAction?: ButtonAction;
  /** False when the editor shows the extra fields itself. */
  hasExtraFields?: boolean;
  /** Called when Return is pressed in the title. */
  onSubmitTitle?: () => void;
  children: ReactNode;
}

/** One scrolling page: title, content, extra fields, automation buttons and links. */
export function DocumentLayout({
  object,
  session,
  titleControl,
  hasSubtitle = true,
  subtitleDetail,
  addAction,
  hasExtraFields = true,
  onSubmitTitle,
  children,
}: DocumentLayoutProps): ReactElement {
  const styles = useStyles(createStyles);
  const firstLineHeight = useTitleHeight(1);
  const header = useContext(EditorHeaderContext);

  return (
    <Screen
      header={header}
      isScrollable
      overlay={addAction && <AddButton {...addAction} />}
    >
      <View style={styles.titleRow}>
        {titleControl ? (
          <View style={[styles.titleControl, { minHeight: firstLineHeight }]}>
            {titleControl}
          </View>
        ) : null}
        <TitleInput
          object={object}
          session={session}
          maxLineCount={4}
          onSubmit={onSubmitTitle}
        />
      </View>
      {hasSubtitle && (
        <View style={styles.subtitle}>
          <View style={styles.fill}>
            <ObjectSubtitle object={object} detail={subtitleDetail} />
          </View>
          {hasExtraFields && (
            <ObjectFieldsButton
              object={object}
              session={session}
              style={styles.fieldsButton}
            />
          )}
        </View>
      )}
      <View style={styles.content}>
        {children}
        {hasExtraFields && (
          <ObjectFieldsCard object={object} session={session} />
        )}
        <AutomationButtons object={object} session={session} />
      </View>
      <LinksPanel object={object} ensureStored={() => session.ensureStored()} />
      {addAction && <View style={styles.addButtonClearance} />}
    </Screen>
  );
}
