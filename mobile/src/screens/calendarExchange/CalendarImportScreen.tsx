import type { ImportResult } from '@fridgeside/shared/calendarExchange';
import { useState, type ReactElement } from 'react';
import { Button } from '../../components/Button';
import { EmptyNotice } from '../../components/notices/EmptyNotice';
import { Page } from '../../components/Page';
import { formatCount } from '../../lib/plurals';
import type { ScreenProps } from '../../navigation/types';
import { colours } from '../../theme';
import { ChooseFileStep, type PreviewedFile } from './ChooseFileStep';
import { ImportProblems } from './ImportProblems';
import { PreviewStep } from './PreviewStep';

type ImportStep =
  { name: 'choose' } | { name: 'preview'; file: PreviewedFile } | { name: 'result'; result: ImportResult };

function describeResult({ added, updated }: ImportResult): string {
  const changes = [
    added > 0 && `${formatCount(added, 'event')} added`,
    updated > 0 && `${formatCount(updated, 'event')} updated`,
  ];
  return changes.filter(Boolean).join(', ') || 'Nothing new in this file';
}

export function CalendarImportScreen({ navigation }: ScreenProps<'CalendarImport'>): ReactElement {
  const [step, setStep] = useState<ImportStep>({ name: 'choose' });
  const restartImport = (): void => setStep({ name: 'choose' });

  if (step.name === 'choose')
    return <ChooseFileStep onPreviewed={(file) => setStep({ name: 'preview', file })} />;
  if (step.name === 'preview') {
    return (
      <PreviewStep
        file={step.file}
        onImported={(result) => setStep({ name: 'result', result })}
        onRestart={restartImport}
      />
    );
  }
  return (
    <Page>
      <EmptyNotice
        icon="checkmark-circle"
        accent={colours.success}
        title={describeResult(step.result)}
        detail="Import a newer copy whenever you like. Nothing is added twice, and your own changes are kept."
      />
      <ImportProblems skipped={step.result.skipped} warnings={step.result.warnings} />
      <Button label="Open Calendar" onPress={() => navigation.popTo('Calendar')} />
      <Button label="Import another file" variant="text" onPress={restartImport} />
    </Page>
  );
}
