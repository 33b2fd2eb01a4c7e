import type { ReactElement } from 'react';
import { AppText } from '../../../components';
import { createExcerpt } from '../../../models/text';
import {
  tokenizeFormula,
  type TokenKind,
} from '../../../services/formulas/tokenizer';
import type { ColorName } from '../../../theme';

const TOKEN_COLORS: Partial<Record<TokenKind, ColorName>> = {
  column: 'primaryStrong',
  text: 'success',
  number: 'warning',
};

export function FormulaText({ formula }: { formula: string }): ReactElement {
  return (
    <AppText variant="codeCaption" numberOfLines={1}>
      {tokenizeFormula(createExcerpt(formula)).map(({ kind, text, offset }) => (
        <AppText key={offset} variant="codeCaption" color={TOKEN_COLORS[kind]}>
          {text}
        </AppText>
      ))}
    </AppText>
  );
}
