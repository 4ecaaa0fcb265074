import { getPlaceText } from '@fridgeside/shared/contacts/placeText';
import { TEXT_LIMITS } from '@fridgeside/shared/limits';
import type { Contact } from '@fridgeside/shared/records';
import { compareStrings, getSearchKey, truncateText } from '@fridgeside/shared/text';
import { useMemo, useState, type ReactElement } from 'react';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ActionRow } from '../../../components/form/ActionRow';
import { FormGroup } from '../../../components/form/FormGroup';
import { OptionSheet, type Option } from '../../../components/form/OptionSheet';
import { TextRow } from '../../../components/form/TextRow';
import { ToggleRow } from '../../../components/form/ToggleRow';
import { IconButton } from '../../../components/IconButton';
import type { EditorValues } from '../../../events/editorValues';
import { canSaveAsPlace } from '../../../events/newPlace';
import { useHouseholdData } from '../../../hooks/useHousehold';
import { buildEventMapsUrl } from '../../../lib/maps';
import { colours, spacing } from '../../../theme';
import { MapsRow } from './MapsRow';

function listPlaceOptions(contacts: Iterable<Contact>): Option<string>[] {
  return Array.from(contacts)
    .filter(({ kind }) => kind === 'place')
    .map(({ id, name, address }) => ({
      value: id,
      label: name,
      detail: address ?? undefined,
      sortKey: getSearchKey(name),
    }))
    .sort((left, right) => compareStrings(left.sortKey, right.sortKey));
}

function suggestPlaceName(locationText: string | null): string {
  return truncateText(locationText?.trim().split(/[,\r\n]/)[0] ?? '', TEXT_LIMITS.contactName);
}

export function LocationGroup({ form }: { form: UseFormReturn<EditorValues> }): ReactElement {
  const { control, setValue } = form;
  const contacts = useHouseholdData((data) => data.contacts);
  const placeOptions = useMemo(() => listPlaceOptions(contacts.values()), [contacts]);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [placeId, locationText, visibility, newPlaceName] = useWatch({
    control,
    name: ['details.placeId', 'details.locationText', 'details.visibility', 'newPlaceName'],
  });
  const place = contacts.get(placeId ?? '');
  const mapsUrl = buildEventMapsUrl(locationText, place);
  const offersNewPlace = canSaveAsPlace({ placeId, locationText, visibility });

  /** The event keeps a copy of the address, so that deleting the place blanks nothing. */
  function setPlace(contact: Contact | undefined): void {
    setValue('details.placeId', contact?.id ?? null, { shouldDirty: true });
    setValue('details.locationText', contact ? getPlaceText(contact) : null, {
      shouldDirty: true,
    });
  }

  return (
    <View>
      <FormGroup title={place && 'Location'}>
        {place ? (
          <View style={styles.placeRow}>
            <View style={styles.place}>
              <ActionRow
                label={place.name}
                detail={place.address ?? undefined}
                trailingIcon={null}
                onPress={() => setIsSheetOpen(true)}
              />
            </View>
            <IconButton
              icon="close-circle"
              label="Remove location"
              colour={colours.secondaryText}
              onPress={() => setPlace(undefined)}
            />
          </View>
        ) : (
          <TextRow
            multiline
            control={control}
            name="details.locationText"
            label="Location"
            placeholder="Address or name"
            // A place that was deleted meanwhile must not replace the new text if it is restored.
            onChangeText={() => setValue('details.placeId', null)}
          />
        )}
        {!place && placeOptions.length > 0 && (
          <ActionRow label="Choose a place" onPress={() => setIsSheetOpen(true)} />
        )}
        {offersNewPlace && (
          <ToggleRow
            label="Save as a place"
            value={newPlaceName !== null}
            onChange={(isOn) =>
              setValue('newPlaceName', isOn ? suggestPlaceName(locationText) : null, { shouldDirty: true })
            }
          />
        )}
        {offersNewPlace && newPlaceName !== null && (
          <TextRow control={control} name="newPlaceName" label="Place name" />
        )}
        {mapsUrl !== null && <MapsRow url={mapsUrl} />}
      </FormGroup>
      {isSheetOpen && (
        <OptionSheet
          title="Places"
          options={placeOptions}
          selectedValue={place?.id}
          onSelect={(id) => setPlace(contacts.get(id))}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  placeRow: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  place: { flex: 1 },
});
