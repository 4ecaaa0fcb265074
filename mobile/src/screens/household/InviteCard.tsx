import { getZonedDateTime } from '@fridgeside/shared/dates/zones';
import type { Invite } from '@fridgeside/shared/wire';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { AppText } from '../../components/AppText';
import { useDisplaySettings } from '../../hooks/useDisplaySettings';
import { useHousehold } from '../../hooks/useHousehold';
import { formatClockTime, formatDate } from '../../lib/dateFormats';
import { colours, radii, spacing } from '../../theme';

const QR_SIZE = 232;

export function InviteCard({ invite }: { invite: Invite }): ReactElement {
  const { uses24HourClock } = useDisplaySettings();
  const expiry = getZonedDateTime(Date.parse(invite.expiresAt), useHousehold().timeZone);
  return (
    <View style={styles.card}>
      <AppText isSecondary style={styles.text}>
        Ask them to scan this with their phone’s camera, or with Scan Invite in Fridgeside.
      </AppText>
      <View accessible role="img" aria-label="Invite QR code" style={styles.quietZone}>
        <QRCode
          value={invite.url}
          size={QR_SIZE}
          color={colours.onFill}
          backgroundColor={colours.qrBackground}
        />
      </View>
      <View style={styles.caption}>
        <AppText variant="title" selectable style={[styles.text, styles.code]}>
          {invite.code}
        </AppText>
        <AppText variant="detail" isSecondary style={styles.text}>
          Works once, until {formatDate(expiry.date, 'short')} at{' '}
          {formatClockTime(expiry.time, uses24HourClock)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: spacing.md, marginBottom: spacing.sm },
  quietZone: { padding: spacing.lg, borderRadius: radii.card, backgroundColor: colours.qrBackground },
  caption: { gap: spacing.xs, alignSelf: 'stretch' },
  text: { textAlign: 'center' },
  code: { letterSpacing: spacing.xs },
});
