import type { DeviceFit, ImportPreview, ImportResult } from '@fridgeside/shared/calendarExchange';
import type { Visibility } from '@fridgeside/shared/records';
import type { ImportOptions } from '@fridgeside/shared/schemas/calendarExchange';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { getErrorMessage } from '../../api/errors';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { ActionRow } from '../../components/form/ActionRow';
import { ErrorText } from '../../components/form/ErrorText';
import { FormGroup } from '../../components/form/FormGroup';
import { ToggleRow } from '../../components/form/ToggleRow';
import { Page } from '../../components/Page';
import { useOpenHousehold } from '../../hooks/useHousehold';
import { useBackend } from '../../hooks/useSession';
import { formatDate } from '../../lib/dateFormats';
import { formatCount } from '../../lib/plurals';
import { colours } from '../../theme';
import { AudienceGroup } from './AudienceGroup';
import type { PreviewedFile } from './ChooseFileStep';
import { ImportProblems } from './ImportProblems';
import { UploadProgress } from './UploadProgress';

interface PreviewStepProps {
  file: PreviewedFile;
  onImported: (result: ImportResult) => void;
  onRestart: () => void;
}

function SampleEvents({
  preview: { samples, eventCount, privateCount },
}: {
  preview: ImportPreview;
}): ReactElement {
  const notes = [
    eventCount > samples.length && `And ${formatCount(eventCount - samples.length, 'more', 'more')}.`,
    privateCount > 0 && `${formatCount(privateCount, 'event')} marked private will be seen only by you.`,
  ];
  return (
    <FormGroup footer={notes.filter(Boolean).join(' ')}>
      {samples.map(({ title, date, repeats }, index) => (
        <ActionRow
          key={index}
          label={title}
          detail={`${repeats ? 'Repeats from ' : ''}${formatDate(date, 'shortWithYear')}`}
        />
      ))}
    </FormGroup>
  );
}

export function PreviewStep({ file, onImported, onRestart }: PreviewStepProps): ReactElement {
  const { preview } = file;
  const backend = useBackend();
  const { sync } = useOpenHousehold();
  const [memberIds, setMemberIds] = useState<string[]>([]);
  // No default: family could expose a personal calendar, and importing again cannot widen a private one.
  const [visibility, setVisibility] = useState<Visibility | null>(null);
  const canFit = (fit: DeviceFit): boolean => fit.fitsDevice && memberIds.length <= fit.maxMemberCount;
  const fitsWhole = canFit(preview);
  // Until the user decides, old events are left out exactly when the whole file does not fit.
  const [omitsOldEvents = !fitsWhole, setOmitsOldEvents] = useState<boolean>();
  const [sentFraction, setSentFraction] = useState(0);
  const recent = omitsOldEvents ? preview.recent : null;
  const { eventCount } = recent ?? preview;
  const fitsDevice = canFit(recent ?? preview);
  const {
    mutate: importFile,
    error,
    isPending,
  } = useMutation({
    mutationFn: async (options: ImportOptions) => {
      setSentFraction(0);
      const upload = { bytes: file.bytes, onProgress: setSentFraction };
      const result = await backend.importCalendar(upload, options);
      await sync.syncNow();
      onImported(result);
    },
  });

  return (
    <Page>
      <View>
        <AppText variant="title" headingLevel={2}>
          {preview.eventCount > 0 ? `${formatCount(preview.eventCount, 'event')} found` : 'No events found'}
        </AppText>
        <AppText isSecondary>{preview.name ?? file.name}</AppText>
      </View>
      {preview.eventCount > 0 && <SampleEvents preview={preview} />}
      <ImportProblems skipped={preview.skipped} warnings={preview.warnings} />
      {(!fitsWhole || preview.recent) && (
        <FormGroup
          footer={recent ? `Leaves out what ended before ${formatDate(recent.from, 'shortWithYear')}.` : ''}
        >
          {!fitsWhole && (
            <ActionRow
              label="The whole file will not fit on a phone"
              detail={
                fitsDevice
                  ? 'It fits without the old events.'
                  : 'With this many events, the app may not open without a signal.'
              }
              colour={colours.warning}
              icon="alert-circle-outline"
            />
          )}
          {preview.recent && (
            <ToggleRow label="Leave out old events" value={omitsOldEvents} onChange={setOmitsOldEvents} />
          )}
        </FormGroup>
      )}
      {eventCount > 0 && (
        <>
          <AudienceGroup
            memberIds={{ value: memberIds, onChange: setMemberIds }}
            visibility={{ value: visibility, onChange: setVisibility }}
          />
          <ErrorText message={error && getErrorMessage(error)} />
          <Button
            label={`Import ${formatCount(eventCount, 'event')}`}
            isBusy={isPending}
            isDisabled={visibility === null}
            onPress={() => visibility && importFile({ memberIds, visibility, from: recent?.from })}
          />
        </>
      )}
      {isPending ? (
        <UploadProgress fraction={sentFraction} waitingLabel="Adding the events…" />
      ) : (
        <Button label="Choose another file" variant="text" onPress={onRestart} />
      )}
    </Page>
  );
}
