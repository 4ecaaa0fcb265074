import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { AppText } from '../../../components/AppText';
import { Icon, type IconName } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useCurrentMinuteMs } from '../../../hooks/useClock';
import { useOpenHousehold } from '../../../hooks/useHousehold';
import { colours, sizes, spacing } from '../../../theme';
import { formatAge } from './durationText';

interface KioskNoticeProps {
  icon: IconName;
  message: string;
  onDismiss?: () => void;
}

function KioskNotice({ icon, message, onDismiss }: KioskNoticeProps): ReactElement {
  return (
    <View role="status" style={styles.notice}>
      <Icon name={icon} size={sizes.kioskText} colour={colours.onFill} />
      <AppText variant="kioskLabel" colour={colours.onFill} numberOfLines={4} style={styles.message}>
        {message}
      </AppText>
      {onDismiss && (
        <Touchable aria-label="Dismiss" onPress={onDismiss} style={styles.dismiss}>
          <Icon name="close" size={sizes.kioskText} colour={colours.onFill} />
        </Touchable>
      )}
    </View>
  );
}

export function KioskNotices(): ReactElement {
  const { replica, sync } = useOpenHousehold();
  const { isOffline, lastCurrentAtMs } = useStore(sync.status);
  const isStorageFailing = useStore(replica.store, (state) => state.isStorageFailing);
  const refusedWrites = useStore(replica.store, (state) => state.refusedWrites);
  const age = formatAge(lastCurrentAtMs, useCurrentMinuteMs());
  const refusals = refusedWrites.map(({ label, refusalMessage }) => `${label}: ${refusalMessage}`);
  return (
    <>
      {isOffline && (
        <KioskNotice icon="cloud-offline" message={`Offline — changes will sync · Updated ${age}`} />
      )}
      {isStorageFailing && <KioskNotice icon="warning" message="This tablet’s storage is full" />}
      {refusals.length > 0 && (
        <KioskNotice
          icon="alert-circle"
          message={`Not saved. ${refusals.join(' ')}`}
          onDismiss={() => replica.dismissRefusals()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
    backgroundColor: colours.warning,
  },
  message: { flexShrink: 1, marginVertical: spacing.xs },
  dismiss: {
    width: sizes.kioskTarget,
    height: sizes.kioskTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
