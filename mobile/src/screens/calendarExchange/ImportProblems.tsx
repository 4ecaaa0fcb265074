import type { ImportResult } from '@fridgeside/shared/calendarExchange';
import { useState, type ReactElement } from 'react';
import { ActionRow } from '../../components/form/ActionRow';
import { FormGroup } from '../../components/form/FormGroup';
import { formatCount } from '../../lib/plurals';
import { colours } from '../../theme';

const INITIAL_ROW_COUNT = 3;
const ROWS_PER_PAGE = 25;
const WARNING_ICON_PROPS = { icon: 'alert-circle-outline', iconColour: colours.warning } as const;

export function ImportProblems({
  skipped,
  warnings,
}: Pick<ImportResult, 'skipped' | 'warnings'>): ReactElement {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT);
  return (
    <>
      {warnings.length > 0 && (
        <FormGroup title="Worth checking">
          {warnings.map((warning, index) => (
            <ActionRow key={index} label={warning} {...WARNING_ICON_PROPS} />
          ))}
        </FormGroup>
      )}
      {skipped.length > 0 && (
        <FormGroup title={`${formatCount(skipped.length, 'entry', 'entries')} left out`}>
          {skipped.slice(0, rowCount).map(({ title, reason }, index) => (
            <ActionRow key={index} label={title} detail={reason} {...WARNING_ICON_PROPS} />
          ))}
          {skipped.length > rowCount && (
            <ActionRow
              label="Show more"
              colour={colours.primary}
              trailingIcon="chevron-down"
              onPress={() => setRowCount(rowCount + ROWS_PER_PAGE)}
            />
          )}
        </FormGroup>
      )}
    </>
  );
}
