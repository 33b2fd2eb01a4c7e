import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { joinDetails } from '../../../cards/joinDetails';
import {
  AppText,
  BottomBar,
  SegmentedControl,
  useStyles,
} from '../../../components';
import {
  GRAPH_DEPTHS,
  type GraphDepth,
  type GraphNode,
} from '../../../models/graph';
import { MAX_BAR_FONT_SCALE } from '../../../theme';
import { createStyles } from '../styles/GraphScreen.styles';

interface GraphFooterProps {
  center: GraphNode;
  depth: GraphDepth;
  onChangeDepth: (depth: GraphDepth) => void;
}

export function GraphFooter({
  center: { relationCounts, hiddenCount },
  depth,
  onChangeDepth,
}: GraphFooterProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const { outgoing, incoming } = relationCounts;
  const totalCount = outgoing + incoming;

  return (
    <BottomBar>
      <View style={styles.footer}>
        {hiddenCount > 0 && (
          <AppText
            variant="secondaryMedium"
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            style={styles.truncation}
          >
            {t('graph.truncated', {
              shownCount: totalCount - hiddenCount,
              totalCount,
            })}
          </AppText>
        )}
        <AppText
          variant="secondary"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          color="textSecondary"
          style={styles.counts}
        >
          {joinDetails([
            t('graph.linkCount', { count: outgoing }),
            t('graph.backlinkCount', { count: incoming }),
          ])}
        </AppText>
        <SegmentedControl
          label={t('graph.depth')}
          options={GRAPH_DEPTHS.map(value => ({
            value,
            label: t('graph.stepCount', { count: value }),
          }))}
          value={depth}
          onChange={onChangeDepth}
          style={styles.depthControl}
        />
      </View>
    </BottomBar>
  );
}
