import { useContext, type ReactElement, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Screen, useStyles } from '../../components';
import type { EditorProps } from '../EditorProps';
import { AutomationButtons } from './automations/AutomationButtons';
import { EditorHeaderContext } from './EditorHeaderContext';
import { LinksChip } from './links/LinksChip';
import { ObjectFieldsButton } from './ObjectFields';
import { ObjectSubtitle } from './ObjectSubtitle';
import { createStyles } from './styles/FullScreenLayout.styles';
import { TitleInput } from './TitleInput';
import { useTitleHeight } from './useTitleHeight';

interface FullScreenLayoutProps extends EditorProps {
  /** `text` has a subtitle and a readable width. `canvas` has a border and the window's width. */
  variant: 'text' | 'canvas';
  /** A `Toolbar` or `BottomBar`. It stays above the keyboard. */
  toolbar?: ReactNode;
  /** Called when Return is pressed in the title. */
  onSubmitTitle?: () => void;
  children: ReactNode;
}

/** The content fills the screen and scrolls by itself. Links and extra fields open as sheets. */
export function FullScreenLayout({
  object,
  session,
  variant,
  toolbar,
  onSubmitTitle,
  children,
}: FullScreenLayoutProps): ReactElement {
  const styles = useStyles(createStyles);
  const firstLineHeight = useTitleHeight(1);
  const header = useContext(EditorHeaderContext);
  const isCanvas = variant === 'canvas';
  const hasDetails = !isCanvas || Object.keys(object.fields).length > 0;

  return (
    <Screen header={header} background="surface" isFullWidth={isCanvas}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={[styles.heading, isCanvas && styles.bordered]}
        contentContainerStyle={styles.headingContent}
      >
        <View style={styles.titleRow}>
          <TitleInput
            object={object}
            session={session}
            maxLineCount={2}
            onSubmit={onSubmitTitle}
          />
          <View style={[styles.links, { minHeight: firstLineHeight }]}>
            <LinksChip
              object={object}
              ensureStored={() => session.ensureStored()}
            />
          </View>
        </View>
        {hasDetails && (
          <View style={styles.detailsRow}>
            <View style={styles.fill}>
              <ObjectSubtitle object={object} />
            </View>
            <ObjectFieldsButton
              object={object}
              session={session}
              style={styles.fieldsButton}
            />
          </View>
        )}
        <AutomationButtons object={object} session={session} isCompact />
      </ScrollView>
      <View style={styles.fill}>{children}</View>
      {toolbar}
    </Screen>
  );
}
