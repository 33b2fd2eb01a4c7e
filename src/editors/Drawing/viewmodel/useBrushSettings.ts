import { useMemo, useState } from 'react';
import type {
  Brush,
  InkColor,
  InkTool,
} from '../../../models/objectTypes/drawing';

export const DRAWING_TOOLS = ['pen', 'highlighter', 'eraser'] as const;
export type DrawingTool = (typeof DRAWING_TOOLS)[number];

export const WIDTH_NAMES = ['fine', 'medium', 'bold', 'heavy'] as const;
export type WidthName = (typeof WIDTH_NAMES)[number];

/** In canvas units. */
export const BRUSH_WIDTHS: Record<InkTool, Record<WidthName, number>> = {
  pen: { fine: 1.5, medium: 3, bold: 6, heavy: 11 },
  highlighter: { fine: 10, medium: 18, bold: 28, heavy: 40 },
};

interface BrushOptions {
  color: InkColor;
  widthName: WidthName;
}

const DEFAULT_OPTIONS: Record<InkTool, BrushOptions> = {
  pen: { color: 'ink', widthName: 'medium' },
  highlighter: { color: 'amber', widthName: 'medium' },
};

export interface BrushSettings {
  selectedTool: DrawingTool;
  /** The pen's brush while the eraser is selected. */
  brush: Brush;
  widthName: WidthName;
  selectTool: (tool: DrawingTool) => void;
  /** Also switches from the eraser to the pen. */
  changeOptions: (changes: Partial<BrushOptions>) => void;
}

/** The pen and the highlighter each keep their own colour and width. */
export function useBrushSettings(): BrushSettings {
  const [selectedTool, selectTool] = useState<DrawingTool>('pen');
  const [optionsByTool, setOptionsByTool] = useState(DEFAULT_OPTIONS);
  const tool = selectedTool === 'eraser' ? 'pen' : selectedTool;
  const { color, widthName } = optionsByTool[tool];
  const brush = useMemo(
    (): Brush => ({ tool, color, width: BRUSH_WIDTHS[tool][widthName] }),
    [color, tool, widthName],
  );

  return {
    selectedTool,
    brush,
    widthName,
    selectTool,
    changeOptions(changes) {
      selectTool(tool);
      setOptionsByTool({
        ...optionsByTool,
        [tool]: { color, widthName, ...changes },
      });
    },
  };
}
