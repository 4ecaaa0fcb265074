import type { ImportPreview } from '@fridgeside/shared/calendarExchange';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { getErrorMessage } from '../../api/errors';
import { Button } from '../../components/Button';
import { ActionRow } from '../../components/form/ActionRow';
import { ErrorText } from '../../components/form/ErrorText';
import { FormGroup } from '../../components/form/FormGroup';
import { EmptyNotice } from '../../components/notices/EmptyNotice';
import { Page } from '../../components/Page';
import { useBackend } from '../../hooks/useSession';
import { pickCalendarFile, PickedFileError, type CalendarFile } from './pickCalendarFile';
import { UploadProgress } from './UploadProgress';

const EXPORT_HINTS = [
  {
    label: 'Google Calendar',
    detail: 'On a computer: Settings, Import & export, Export. Then unzip the download.',
  },
  { label: 'Apple Calendar', detail: 'On a Mac: choose a calendar, then File, Export.' },
  { label: 'Outlook', detail: 'Settings, Calendar, Shared calendars, Publish. Then open the ICS link.' },
  { label: 'A school or club', detail: 'Look for iCal, ICS or “Add to calendar” on its site.' },
];

export interface PreviewedFile extends CalendarFile {
  preview: ImportPreview;
}

export function ChooseFileStep({
  onPreviewed,
}: {
  onPreviewed: (file: PreviewedFile) => void;
}): ReactElement {
  const backend = useBackend();
  // Null while no upload runs. Some browsers never report a cancelled picker, so picking does not count as busy.
  const [sentFraction, setSentFraction] = useState<number | null>(null);
  const {
    mutate: chooseFile,
    error,
    isPending,
  } = useMutation({
    mutationFn: async () => {
      setSentFraction(null);
      const file = await pickCalendarFile();
      if (!file) return;
      setSentFraction(0);
      onPreviewed({
        ...file,
        preview: await backend.previewImport({ ...file, onProgress: setSentFraction }),
      });
    },
  });
  const isUploading = isPending && sentFraction !== null;

  return (
    <Page>
      <EmptyNotice
        icon="download-outline"
        title="Bring your events with you"
        detail="Choose an .ics file. You will see what it holds before anything is added."
      />
      <Button label="Choose a file" isBusy={isUploading} onPress={() => chooseFile()} />
      {isUploading && <UploadProgress fraction={sentFraction} waitingLabel="Reading the calendar…" />}
      {error && (
        <ErrorText message={error instanceof PickedFileError ? error.message : getErrorMessage(error)} />
      )}
      <FormGroup title="Where to get the file">
        {EXPORT_HINTS.map((hint) => (
          <ActionRow key={hint.label} {...hint} />
        ))}
      </FormGroup>
    </Page>
  );
}
