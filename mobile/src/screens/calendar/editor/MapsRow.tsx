import type { ReactElement } from 'react';
import { ActionRow } from '../../../components/form/ActionRow';
import { Icon } from '../../../components/Icon';
import { openMapsUrl } from '../../../lib/maps';
import { colours } from '../../../theme';

export function MapsRow({ url }: { url: string }): ReactElement {
  return (
    <ActionRow
      label="Open in maps"
      colour={colours.primary}
      leading={<Icon name="location-outline" size={20} colour={colours.primary} />}
      trailingIcon={null}
      onPress={() => openMapsUrl(url)}
    />
  );
}
