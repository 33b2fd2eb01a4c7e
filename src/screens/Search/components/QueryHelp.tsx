import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ListRow, RowGroup, SectionHeader } from '../../../components';
import { QuerySyntax } from '../../../cards/query/QuerySyntax';

// The query language is the same in every locale.
const CLAUSES = [
  { purpose: 'select', text: 'SELECT task' },
  { purpose: 'filter', text: "WHERE status = 'done'" },
  { purpose: 'combine', text: "AND title CONTAINS 'logo'" },
  { purpose: 'date', text: 'OR due <= today+7' },
  { purpose: 'sort', text: 'ORDER BY due DESC' },
  { purpose: 'limit', text: 'LIMIT 10' },
] as const;

export function QueryHelp(): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader label={t('search.help.title')} />
      <RowGroup inset="text">
        {CLAUSES.map(({ purpose, text }) => (
          <ListRow
            key={purpose}
            title={
              <AppText variant="code">
                <QuerySyntax text={text} />
              </AppText>
            }
            trailing={
              <AppText variant="caption" color="textSecondary">
                {t(`search.help.${purpose}`)}
              </AppText>
            }
          />
        ))}
      </RowGroup>
    </>
  );
}
