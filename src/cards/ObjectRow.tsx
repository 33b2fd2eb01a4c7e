import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, ListRow, useStyles } from '../components';
import type { ObjectHeader } from '../models/records';
import { CompletionCheckbox } from './CompletionCheckbox';
import { DuePill } from './DuePill';
import { AssetImage } from './images/AssetImage';
import { joinDetails } from './joinDetails';
import { LinkCount } from './LinkCount';
import { getRowDefinition, isObjectDone } from './rows';
import { createStyles } from './styles/ObjectRow.styles';
import { RunningLabel } from './timer/RunningLabel';
import { TypeTile } from './TypeTile';
import { useObjectSummary } from './useObjectSummary';

interface ObjectRowProps {
  object: ObjectHeader;
  /** Replaces the tile with a checkbox, if the type can be ticked off. */
  hasCheckbox?: boolean;
  /** Replaces the checkbox's own write, as in an editor that can undo it. */
  onChangeDone?: (isDone: boolean) => void;
  /** Gives the checkbox a tile's width, so that titles align in a list of mixed types. */
  isAmongTiles?: boolean;
  hasSummary?: boolean;
  /** Shown beside the summary, such as the time of the last edit. */
  detail?: string;
  /** Pass it when the object is in another universe than the one on screen. */
  universeName?: string;
  linkCount?: number;
  onPress: () => void;
  onLongPress?: () => void;
}

export function ObjectRow({
  object,
  hasCheckbox = false,
  onChangeDone,
  isAmongTiles = false,
  hasSummary = true,
  detail,
  universeName,
  linkCount = 0,
  onPress,
  onLongPress,
}: ObjectRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const objectSummary = useObjectSummary(object);
  const summary = hasSummary ? objectSummary : '';
  const { completion, getDueDate, hasLongSummary, Control } = getRowDefinition(
    object.typeId,
  );
  const title = object.title || t('objects.untitled');
  const isDone = isObjectDone(object);
  const due = isDone ? null : getDueDate?.(object);
  const { runningSince, image } = object.summary;
  const tile = image ? (
    <AssetImage
      isThumbnail
      assetKey={image.assetKey}
      style={styles.thumbnail}
    />
  ) : (
    <TypeTile typeId={object.typeId} />
  );
  const details = joinDetails(
    hasLongSummary
      ? [universeName, detail, summary]
      : [summary, universeName, detail],
  );
  const checkbox = hasCheckbox && completion && (
    <CompletionCheckbox
      object={object}
      completion={completion}
      label={title}
      onChange={onChangeDone}
    />
  );

  return (
    <ListRow
      leadingControl={
        checkbox && (
          <View style={isAmongTiles && styles.tileSlot}>{checkbox}</View>
        )
      }
      leading={!checkbox && tile}
      title={
        isDone ? (
          <AppText color="textSecondary" style={styles.doneTitle}>
            {title}
          </AppText>
        ) : (
          title
        )
      }
      subtitle={
        runningSince === undefined ? (
          details
        ) : (
          <RunningLabel startTime={runningSince} universeName={universeName} />
        )
      }
      trailing={
        (due || linkCount > 0) && (
          <>
            {due ? <DuePill due={due} /> : null}
            {linkCount > 0 && <LinkCount count={linkCount} />}
          </>
        )
      }
      trailingControl={Control && <Control object={object} />}
      onPress={onPress}
      onLongPress={onLongPress}
    />
  );
}
