import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DuePill } from '../../../cards/DuePill';
import { LinkCount } from '../../../cards/LinkCount';
import { getRowDefinition, isObjectDone } from '../../../cards/rows';
import { useObjectSummary } from '../../../cards/useObjectSummary';
import {
  AppText,
  Card,
  Icon,
  IconButton,
  useStyles,
} from '../../../components';
import { useObjectTypes } from '../../../hooks/useObjectTypes';
import { isJsonEqual } from '../../../models/json';
import type { ObjectListItem } from '../../../models/objectList';
import { createStyles } from '../styles/BoardCard.styles';

interface BoardCardProps {
  card: ObjectListItem;
  onOpen: (cardId: string) => void;
  onOpenMenu: (cardId: string) => void;
}

function CardContent({
  card,
  onOpen,
  onOpenMenu,
}: BoardCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const type = useObjectTypes().getType(card.typeId);
  const summary = useObjectSummary(card);
  const { completion, getDueDate } = getRowDefinition(card.typeId);
  const title = card.title || t('objects.untitled');
  const isDone = isObjectDone(card);
  const due = isDone ? null : getDueDate?.(card);
  // Every card has one backlink, from this board.
  const hasLinks = card.linkCount > 1;

  return (
    <View>
      <Card onPress={() => onOpen(card.id)} style={styles.card}>
        <View style={styles.caption}>
          <Icon
            name={isDone ? 'check-circle' : type.icon}
            size={14}
            color={type.color}
          />
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={styles.captionText}
          >
            {(completion && summary) || type.name}
          </AppText>
        </View>
        <AppText
          variant="bodyMedium"
          color={isDone ? 'textSecondary' : 'text'}
          numberOfLines={4}
        >
          {title}
        </AppText>
        {!completion && summary !== '' && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {summary}
          </AppText>
        )}
        {(due || hasLinks) && (
          <View style={styles.footer}>
            {due ? <DuePill due={due} /> : null}
            {hasLinks && <LinkCount count={card.linkCount} />}
          </View>
        )}
      </Card>
      <View style={styles.menuButton}>
        <IconButton
          icon="dots-horizontal"
          size={16}
          color="controlOutline"
          label={t('members.actions', { title })}
          onPress={() => onOpenMenu(card.id)}
        />
      </View>
    </View>
  );
}

/** Compares by value, because adding one card reads all cards into new objects. */
export const BoardCard = memo(
  CardContent,
  (previous, next) =>
    previous.onOpen === next.onOpen &&
    previous.onOpenMenu === next.onOpenMenu &&
    isJsonEqual(previous.card, next.card),
);
