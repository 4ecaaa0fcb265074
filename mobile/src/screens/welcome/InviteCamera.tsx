import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useState, type ReactElement } from 'react';
import { Linking, Platform, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { colours, radii, spacing } from '../../theme';
import { NoticeCard } from './NoticeCard';
import { configureQrDecoder } from './qrDecoder';

const VIEWFINDER_SIZE = 280;

interface InviteCameraProps {
  /** False releases the camera. */
  isActive: boolean;
  /** Called for every frame that shows a QR code. */
  onScan: (text: string) => void;
}

export function InviteCamera({ isActive, onScan }: InviteCameraProps): ReactElement {
  const [permission] = useCameraPermissions({ request: true });
  const [hasMountError, setHasMountError] = useState(false);

  useEffect(() => {
    configureQrDecoder().catch(() => setHasMountError(true));
  }, []);

  if (hasMountError || permission?.granted === false) {
    return (
      <NoticeCard
        icon="videocam-off"
        message="The camera is not available, so type the invite’s code instead."
      >
        {Platform.OS !== 'web' && !hasMountError && (
          <Button
            label="Allow it in Settings"
            variant="outlined"
            onPress={() => void Linking.openSettings()}
          />
        )}
      </NoticeCard>
    );
  }
  return (
    <View style={styles.section}>
      <View accessible role="img" aria-label="Camera viewfinder" style={styles.viewfinder}>
        <Icon name="camera-outline" size={40} colour={colours.secondaryText} />
        {permission && isActive && (
          <CameraView
            barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
            onBarcodeScanned={({ data }) => onScan(data)}
            onMountError={() => setHasMountError(true)}
            facing="back"
            style={StyleSheet.absoluteFill}
          />
        )}
        <View style={styles.guide} />
      </View>
      <AppText isSecondary style={styles.hint}>
        Point the camera at the QR code. The owner finds it under Household, Invite Adult.
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { alignItems: 'center', gap: spacing.md },
  viewfinder: {
    width: VIEWFINDER_SIZE,
    height: VIEWFINDER_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.card,
    backgroundColor: colours.surface,
  },
  guide: {
    position: 'absolute',
    inset: spacing.xl,
    borderWidth: 3,
    borderColor: colours.primary,
    borderRadius: radii.card,
  },
  hint: { textAlign: 'center' },
});
