import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';
import { Chip, ChipRow, TextField, useStyles } from '../../../components';
import { FUNCTIONS } from '../../../services/formulas/functions';
import { formatColumnReference } from '../../../services/formulas/tokenizer';
import { createStyles } from '../styles/Controls.styles';
import { COLUMN_KIND_ICONS } from './columnKinds';
import { FormulaResult, type FormulaResultProps } from './FormulaResult';

/** Phone keyboards hide these on their second and third pages. */
const OPERATOR_SNIPPETS = [
  ' + ',
  ' - ',
  ' * ',
  ' / ',
  '(',
  ')',
  ', ',
  ' = ',
  ' < ',
  ' > ',
  ' & ',
  '"',
];

interface TextRange {
  start: number;
  end: number;
}

export function FormulaField({
  onChange,
  ...resultProps
}: FormulaResultProps & { onChange: (formula: string) => void }): ReactElement {
  const { draft, columns } = resultProps;
  const { formula } = draft;
  const { t } = useTranslation();
  const styles = useStyles(createStyles);
  const inputRef = useRef<TextInput>(null);
  const selection = useRef<TextRange>({
    start: formula.length,
    end: formula.length,
  });
  // Set only after an insertion: a selection that is always controlled makes the caret jump on Android.
  const [forcedSelection, setForcedSelection] = useState<TextRange>();

  /** The caret ends up between `text` and `suffix`. */
  function insertText(text: string, suffix = ''): void {
    const { start, end } = selection.current;
    const caretOffset = start + text.length;
    inputRef.current?.focus();
    selection.current = { start: caretOffset, end: caretOffset };
    setForcedSelection(selection.current);
    onChange(formula.slice(0, start) + text + suffix + formula.slice(end));
  }

  return (
    <View style={styles.field}>
      <TextField
        ref={inputRef}
        label={t('table.formula.title')}
        placeholder={t('table.formula.placeholder')}
        variant="code"
        multiline
        autoCapitalize="none"
        autoCorrect={false}
        spellCheck={false}
        value={formula}
        selection={forcedSelection}
        onChangeText={text => {
          setForcedSelection(undefined);
          onChange(text);
        }}
        onSelectionChange={({ nativeEvent }) => {
          selection.current = nativeEvent.selection;
          setForcedSelection(undefined);
        }}
      />
      <FormulaResult {...resultProps} />
      <View>
        <ChipRow>
          {columns
            .filter(column => column.id !== draft.id)
            .map(({ id, kind, label }) => (
              <Chip
                key={id}
                icon={COLUMN_KIND_ICONS[kind]}
                iconColor="primaryStrong"
                label={label}
                onPress={() => insertText(formatColumnReference(label))}
              />
            ))}
        </ChipRow>
        <ChipRow>
          {OPERATOR_SNIPPETS.map(snippet => (
            <Chip
              key={snippet}
              label={snippet.trim()}
              onPress={() => insertText(snippet)}
            />
          ))}
        </ChipRow>
        <ChipRow>
          {Object.entries(FUNCTIONS).map(([name, { parameters }]) => (
            <Chip
              key={name}
              label={name}
              onPress={() =>
                parameters.length === 0
                  ? insertText(`${name}()`)
                  : insertText(`${name}(`, ')')
              }
            />
          ))}
        </ChipRow>
      </View>
    </View>
  );
}
