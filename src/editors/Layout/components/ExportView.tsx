import { useEffect, useReducer, useRef, type ReactElement } from 'react';
import { PixelRatio, View } from 'react-native';
import { ImageLoadContext } from '../../../cards/images/useImageLoadReport';
import { useStyles } from '../../../components';
import { ThemeContext } from '../../../components/useTheme';
import { getFrameStyle } from '../../../components/viewport';
import { getExportLayout } from '../../../components/viewport/exportLayout';
import { useHasPendingReads } from '../../../hooks/useHasPendingReads';
import { subtractPoints } from '../../../models/geometry';
import { themes } from '../../../theme';
import { createStyles } from '../styles/LayoutEditor.styles';
import type { ExportContent } from '../viewmodel/useLayoutExport';
import { ItemContent } from './ItemContent';

/** Longer than the 300 ms for which Android fades in a loaded image. */
const IDLE_DELAY_MS = 400;

/** A copy of the whole layout in the light theme, sized so that its capture has the export's pixel size. */
export function ExportView({
  items,
  bounds,
  objectsById,
  onLoaded,
}: ExportContent): ReactElement {
  const styles = useStyles(createStyles);
  const viewRef = useRef<View>(null);
  const [loadingImageCount, changeLoadingImageCount] = useReducer(
    (count: number, change: number) => count + change,
    0,
  );
  const isLoading = useHasPendingReads() || loadingImageCount > 0;
  const { frame, scale, pixelSize } = getExportLayout(bounds);
  const pixelRatio = PixelRatio.get();
  const viewSize = {
    width: pixelSize.w / pixelRatio,
    height: pixelSize.h / pixelRatio,
  };
  const contentSize = {
    width: frame.w,
    height: frame.h,
    transform: [{ scale: scale / pixelRatio }],
  };

  useEffect(() => {
    if (isLoading) {
      return undefined;
    }
    const timer = setTimeout(
      () => viewRef.current && onLoaded(viewRef.current),
      IDLE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [isLoading, onLoaded]);

  return (
    <View aria-hidden style={styles.exportHost}>
      <View
        ref={viewRef}
        collapsable={false}
        style={[styles.exportView, viewSize]}
      >
        <View style={[styles.exportContent, contentSize]}>
          <ThemeContext value={themes.light}>
            <ImageLoadContext value={changeLoadingImageCount}>
              {items.map(item => (
                <View
                  key={item.id}
                  style={[
                    styles.item,
                    getFrameStyle({ ...item, ...subtractPoints(item, frame) }),
                  ]}
                >
                  <ItemContent
                    item={item}
                    object={
                      item.kind === 'object'
                        ? objectsById.get(item.objId)
                        : undefined
                    }
                  />
                </View>
              ))}
            </ImageLoadContext>
          </ThemeContext>
        </View>
      </View>
    </View>
  );
}
