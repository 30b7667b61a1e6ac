import { fullName, type ImportResult } from '@cafeteria/contract';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { useFormat } from '../../utils/useFormat';
import { ListRow } from '../ListRow';
import { CardSlice } from '../PagedList';
import { Tag } from '../Tag';
import { useScrollProps } from '../useScrollProps';

type Problem = ImportResult['problems'][number];
type Line = ImportResult['students'][number];

const TONES = { create: 'green', update: 'blue', unchanged: 'grey' } as const;

function Row({
  row,
  first,
  currency,
}: {
  row: Problem | Line;
  first: boolean;
  currency: string;
}): ReactNode {
  const { t } = useTranslation();
  const format = useFormat();
  const line = t('office.import.line', { line: row.line });
  if ('kind' in row)
    return (
      <ListRow
        first={first}
        icon={row.kind === 'name_changed' ? 'help-circle' : 'alert-circle'}
        tone={row.kind === 'name_changed' ? 'orange' : 'red'}
        title={line}
        subtitle={row.message}
      />
    );
  const opens = row.action === 'create' && row.openingBalance > 0;
  return (
    <ListRow
      first={first}
      title={fullName(row)}
      value={opens ? format.money(row.openingBalance, currency) : undefined}
      subtitle={[line, row.className, row.externalId]
        .filter(Boolean)
        .join(' · ')}
    >
      <Tag tone={TONES[row.action]} label={t(`office.import.${row.action}`)} />
    </ListRow>
  );
}

/** The problems, then every student. Only the rows in view are drawn. */
export function ImportRows({
  preview,
  currency,
  header,
}: {
  preview: ImportResult;
  currency: string;
  header: ReactElement;
}): ReactNode {
  const rows = [...preview.problems, ...preview.students];
  return (
    <FlatList
      {...useScrollProps([])}
      data={rows}
      windowSize={7}
      ListHeaderComponent={header}
      renderItem={({ item, index }) => (
        <CardSlice index={index} count={rows.length}>
          <Row row={item} first={index === 0} currency={currency} />
        </CardSlice>
      )}
    />
  );
}
