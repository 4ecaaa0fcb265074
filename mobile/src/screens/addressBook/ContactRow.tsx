import { convertBirthdayToDate } from '@fridgeside/shared/contacts/birthdays';
import { formatCoordinates } from '@fridgeside/shared/contacts/coordinates';
import { buildPhoneUrl, parsePhoneNumber } from '@fridgeside/shared/contacts/phoneNumbers';
import type { Contact } from '@fridgeside/shared/records';
import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { Linking, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { showToast } from '../../components/toasts';
import { Touchable } from '../../components/Touchable';
import { formatDate } from '../../lib/dateFormats';
import { buildMapsUrl, openMapsUrl } from '../../lib/maps';
import { colours, radii, spacing } from '../../theme';

const PHONE_ACTIONS = [
  {
    scheme: 'sms',
    verb: 'Text',
    icon: 'chatbubble-outline',
    failureMessage: 'This device cannot send texts.',
  },
  { scheme: 'tel', verb: 'Call', icon: 'call-outline', failureMessage: 'The call was not started.' },
] as const;

function listDetailLines(contact: Contact): string[] {
  const { kind, phone, address, birthday, note } = contact;
  const birthdayText = birthday && `Birthday ${formatDate(convertBirthdayToDate(birthday), 'dayAndMonth')}`;
  const lines =
    kind === 'person' ? [phone, birthdayText, note] : [address ?? formatCoordinates(contact), note];
  return lines.flatMap((line) => line || []);
}

/** A tap on a place that has a location opens maps. A tap on any other contact opens its editor. */
export const ContactRow = memo(function ContactRow({ contact }: { contact: Contact }): ReactElement {
  const navigation = useNavigation();
  const { id, kind, name, phone } = contact;
  const mapsUrl = kind === 'place' ? buildMapsUrl(contact) : null;
  const phoneNumber = kind === 'person' && phone !== null ? parsePhoneNumber(phone).value : undefined;
  const detailLines = listDetailLines(contact);
  const rowText = [name, ...detailLines].join(', ');
  const openEditor = (): void => navigation.navigate('ContactEditor', { contactId: id });

  return (
    <Card style={styles.card}>
      <Touchable
        aria-label={mapsUrl === null ? `Edit ${rowText}` : `${rowText}, Open in maps`}
        onPress={mapsUrl === null ? openEditor : () => openMapsUrl(mapsUrl)}
        style={styles.main}
      >
        <View style={styles.disc}>
          <Icon
            name={kind === 'place' ? 'location' : 'person'}
            size={20}
            colour={mapsUrl === null ? colours.secondaryText : colours.primary}
          />
        </View>
        <View style={styles.texts}>
          <AppText variant="row">{name}</AppText>
          {detailLines.map((line, index) => (
            <AppText key={index} variant="detail" isSecondary numberOfLines={2}>
              {line}
            </AppText>
          ))}
          {mapsUrl !== null && (
            <AppText variant="detail" colour={colours.primary}>
              Open in maps
            </AppText>
          )}
        </View>
      </Touchable>
      {mapsUrl !== null && (
        <IconButton
          label={`Edit ${name}`}
          onPress={openEditor}
          icon="create-outline"
          colour={colours.secondaryText}
        />
      )}
      {phoneNumber &&
        PHONE_ACTIONS.map(({ scheme, verb, icon, failureMessage }) => (
          <IconButton
            key={scheme}
            icon={icon}
            label={`${verb} ${name}`}
            colour={colours.primary}
            onPress={() =>
              Linking.openURL(buildPhoneUrl(scheme, phoneNumber)).catch(() => showToast(failureMessage))
            }
          />
        ))}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 0,
    paddingRight: spacing.sm,
    marginBottom: spacing.sm,
  },
  main: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.row,
    paddingVertical: spacing.row,
    paddingLeft: spacing.md,
    borderRadius: radii.card,
  },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colours.border,
  },
  texts: { flex: 1, gap: 2 },
});
