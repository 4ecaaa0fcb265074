import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useHousehold } from '../../hooks/useHousehold';
import { Board } from './board/Board';
import { IdleContext } from './board/idleContext';
import { KioskNotices } from './board/KioskNotices';
import { NightOverlay } from './board/NightOverlay';
import { useIdleState } from './device/useIdleState';
import { useLockdown } from './device/useLockdown';
import { useWakeLock } from './device/useWakeLock';
import { PinPad } from './exit/PinPad';

const IDLE_TIMEOUT_MS = 60_000;

export function KioskDashboardScreen(): ReactElement {
  const { kioskLockdown } = useHousehold();
  const { isIdle, activityProps, reportActivity } = useIdleState(IDLE_TIMEOUT_MS);
  const [isPinPadOpen, setIsPinPadOpen] = useState(false);
  useLockdown(kioskLockdown);
  useWakeLock(isIdle);

  return (
    <View style={styles.fill}>
      <StatusBar hidden />
      <NavigationBar hidden />
      <SafeAreaView style={styles.fill}>
        <View {...activityProps} style={[styles.fill, styles.unselectable]}>
          <IdleContext value={isIdle}>
            <Board onOpenPinPad={() => setIsPinPadOpen(true)} />
          </IdleContext>
          <KioskNotices />
        </View>
      </SafeAreaView>
      {isIdle && <NightOverlay onWake={reportActivity} />}
      {isPinPadOpen && <PinPad onClose={() => setIsPinPadOpen(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 }, unselectable: { userSelect: 'none' } });
