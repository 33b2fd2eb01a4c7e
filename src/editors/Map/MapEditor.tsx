import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ObjectPickerSheet } from '../../cards/picker/ObjectPickerSheet';
import {
  ActionSheet,
  QueryBoundary,
  Toolbar,
  type ToolbarItem,
} from '../../components';
import { LOCATION_TYPE_ID } from '../../models/objectTypes/location';
import type { MapBody } from '../../models/objectTypes/map';
import type { EditorProps } from '../EditorProps';
import { FullScreenLayout } from '../shared/FullScreenLayout';
import { MapSkeleton } from '../shared/map/MapSkeleton';
import { MapView } from '../shared/map/MapView';
import { MapCard } from './components/MapCard';
import { PinListSheet } from './components/PinListSheet';
import { PinSheet } from './components/PinSheet';
import { getPinName } from './components/pinText';
import { useMapViewModel } from './viewmodel/useMapViewModel';

export function MapEditor(props: EditorProps<MapBody>): ReactElement {
  const { t } = useTranslation();
  const viewModel = useMapViewModel(props);
  const { pins, selectedPin, getModalProps } = viewModel;

  const tools: ToolbarItem[] = [
    {
      icon: 'map-marker-plus-outline',
      label: t('map.addPin'),
      isSelected: viewModel.isPlacing,
      onPress: viewModel.togglePlacing,
    },
    {
      icon: 'format-list-bulleted',
      label: t('map.pinCount', { count: pins.length }),
      disabled: pins.length === 0,
      onPress: () => viewModel.openModal('list'),
    },
    {
      icon: 'fit-to-screen-outline',
      label: t('map.fitAll'),
      disabled: pins.length === 0,
      onPress: viewModel.fitAllPins,
    },
  ];

  return (
    <FullScreenLayout
      {...props}
      variant="canvas"
      toolbar={<Toolbar items={tools} />}
    >
      <QueryBoundary
        query={viewModel.locationsQuery}
        skeleton={<MapSkeleton />}
        isSkeletonFullHeight
      >
        {() => (
          <MapView handle={viewModel.page}>
            <MapCard viewModel={viewModel} />
          </MapView>
        )}
      </QueryBoundary>
      <PinListSheet
        {...getModalProps('list')}
        pins={pins}
        onSelect={viewModel.selectPin}
        onEdit={viewModel.editPin}
      />
      <ActionSheet
        {...getModalProps('menu')}
        title={selectedPin ? getPinName(selectedPin, t) : ''}
        actions={selectedPin ? viewModel.listMenuActions(selectedPin) : []}
      />
      <ObjectPickerSheet
        {...getModalProps('locations')}
        isMultiple
        title={t('map.addLocations')}
        typeId={LOCATION_TYPE_ID}
        excludedIds={viewModel.locationIds}
        onPick={viewModel.addLocations}
      />
      <PinSheet form={viewModel.form} />
    </FullScreenLayout>
  );
}
