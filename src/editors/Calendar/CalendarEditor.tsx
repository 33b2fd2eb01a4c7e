import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  RowGroupItem,
  Toolbar,
  useStyles,
  type ToolbarItem,
} from '../../components';
import type { CalendarBody } from '../../models/objectTypes/calendar';
import type { EditorProps } from '../EditorProps';
import { FullScreenLayout } from '../shared/FullScreenLayout';
import { AgendaHeader } from './components/AgendaHeader';
import { AgendaRow } from './components/AgendaRow';
import { MonthView } from './components/MonthView';
import { createStyles } from './styles/Agenda.styles';
import { useCalendarViewModel } from './viewmodel/useCalendarViewModel';

export function CalendarEditor(props: EditorProps<CalendarBody>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const viewModel = useCalendarViewModel(props);
  const { selection, agenda } = viewModel;
  const items = agenda.data ?? [];
  const toolbarItems: ToolbarItem[] = [
    {
      icon: 'calendar-today-outline',
      label: t('time.today'),
      onPress: () => selection.selectDay(selection.today),
    },
    {
      icon: 'calendar-plus-outline',
      label: t('objectTypes.event.create'),
      onPress: viewModel.openNewEvent,
    },
    {
      icon: 'calendar-import-outline',
      label: t('calendar.import'),
      onPress: viewModel.openImport,
    },
  ];

  // The month scrolls with the agenda, which would otherwise have no space on a small phone.
  return (
    <FullScreenLayout
      {...props}
      variant="canvas"
      toolbar={<Toolbar items={toolbarItems} />}
    >
      <FlashList
        data={items}
        keyExtractor={item => item.id}
        renderItem={({ item, index }) => (
          <View style={styles.column}>
            <RowGroupItem
              isFirst={index === 0}
              isLast={index === items.length - 1}
              inset="text"
            >
              <AgendaRow
                item={item}
                linkCount={viewModel.getLinkCount(item.id)}
                onPress={() => viewModel.openEvent(item.id)}
              />
            </RowGroupItem>
          </View>
        )}
        ListHeaderComponent={
          <>
            <MonthView calendarId={props.object.id} selection={selection} />
            <AgendaHeader
              selection={selection}
              agenda={agenda}
              onAddEvent={viewModel.openNewEvent}
            />
          </>
        }
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        style={styles.list}
        contentContainerStyle={styles.listContent}
      />
    </FullScreenLayout>
  );
}
