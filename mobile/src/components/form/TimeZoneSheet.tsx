import { useMemo, type ReactElement } from 'react';
import { findSupportedZoneName, listTimeZoneOptions } from '../../lib/timeZones';
import { OptionSheet } from './OptionSheet';

interface TimeZoneSheetProps {
  selectedZone: string;
  onSelect: (timeZone: string) => void;
  onClose: () => void;
}

export function TimeZoneSheet({ selectedZone, onSelect, onClose }: TimeZoneSheetProps): ReactElement {
  const options = useMemo(() => listTimeZoneOptions(selectedZone), [selectedZone]);
  return (
    <OptionSheet
      title="Time zone"
      options={options}
      selectedValue={selectedZone}
      onSelect={(timeZone) => onSelect(findSupportedZoneName(timeZone))}
      onClose={onClose}
    />
  );
}
