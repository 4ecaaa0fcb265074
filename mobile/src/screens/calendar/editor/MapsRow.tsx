import type { ReactElement } from 'react';
import { ActionRow } from '../../../components/form/ActionRow';
import { openMapsUrl } from '../../../lib/maps';
import { colours } from '../../../theme';

export function MapsRow({ url }: { url: string }): ReactElement {
  return (
    <ActionRow
      label="Open in maps"
      colour={colours.primary}
      icon="location-outline"
      trailingIcon={null}
      onPress={() => openMapsUrl(url)}
    />
  );
}
