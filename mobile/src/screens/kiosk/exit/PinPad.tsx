import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, type TextInput } from 'react-native';
import { useAppServices } from '../../../appContext';
import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { OverlayModal } from '../../../components/OverlayModal';
import { TextBox } from '../../../components/TextBox';
import { Touchable } from '../../../components/Touchable';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useActiveMembers } from '../../../hooks/useHousehold';
import { MAX_PIN_LENGTH, MIN_PIN_LENGTH } from '../../../lib/pinHash';
import { formatCount } from '../../../lib/plurals';
import { colours, radii, sizes, spacing, typography } from '../../../theme';
import { useIdleState } from '../device/useIdleState';
import { PIN_FIELD_PROPS } from '../pinFieldProps';
import { Keypad } from './Keypad';
import { useLockCountdown } from './useLockCountdown';

// Longer than the lock, so that the pad stays open for someone who waits it out.
const CLOSE_TIMEOUT_MS = 120_000;

export function PinPad({ onClose }: { onClose: () => void }): ReactElement {
  const { sessionManager, adapters } = useAppServices();
  const { kiosk } = sessionManager;
  const ownerName = useActiveMembers().find(({ role }) => role === 'owner')?.name ?? 'The owner';
  const inputRef = useRef<TextInput>(null);
  const [pin, setPin] = useState('');
  const [errorMessage, setErrorMessage] = useState('');
  const { isIdle, activityProps } = useIdleState(CLOSE_TIMEOUT_MS);
  const lockSeconds = useLockCountdown(kiosk);
  const isLocked = lockSeconds > 0;
  const message = isLocked ? 'Too many wrong tries' : errorMessage;
  useAnnouncement(message);

  useEffect(() => {
    if (isIdle) onClose();
  }, [isIdle, onClose]);

  function changePin(text: string): void {
    setPin(text.replace(/\D/g, '').slice(0, MAX_PIN_LENGTH));
    setErrorMessage('');
  }

  async function submitPin(): Promise<void> {
    if (isLocked) return;
    if (pin.length < MIN_PIN_LENGTH)
      return setErrorMessage(`Enter ${MIN_PIN_LENGTH} to ${MAX_PIN_LENGTH} digits`);
    setPin('');
    if ((await kiosk.submitPin(pin, adapters.hashText)) === 'wrong') {
      setErrorMessage(`Wrong PIN. ${formatCount(kiosk.countRemainingAttempts(), 'try', 'tries')} left.`);
    }
  }

  return (
    <OverlayModal aria-label="Leave kiosk" onShow={() => inputRef.current?.focus()} onRequestClose={onClose}>
      <View {...activityProps} style={styles.backdrop}>
        <ScrollView keyboardShouldPersistTaps="always" contentContainerStyle={styles.content}>
          <Card style={styles.card}>
            <AppText variant="kioskRow" headingLevel={2} style={styles.centred}>
              {isLocked ? `Locked for ${formatCount(lockSeconds, 'second')}` : 'Enter PIN to leave'}
            </AppText>
            <TextBox
              {...PIN_FIELD_PROPS}
              ref={inputRef}
              label="PIN"
              inputMode="none"
              keepsFocusOnSubmit
              readOnly={isLocked}
              value={pin}
              onChangeText={changePin}
              onSubmitEditing={() => void submitPin()}
              style={styles.input}
            />
            <AppText
              role="alert"
              aria-live="polite"
              variant="kioskBody"
              colour={colours.error}
              style={[styles.centred, styles.message]}
            >
              {message}
            </AppText>
            <Keypad
              isDisabled={isLocked}
              onDigit={(digit) => changePin(pin + digit)}
              onDelete={() => changePin(pin.slice(0, -1))}
              onSubmit={() => void submitPin()}
            />
            {isLocked && (
              <AppText variant="kioskBody" isSecondary style={styles.centred}>
                Forgotten? {ownerName} can reset it from a phone.
              </AppText>
            )}
            <Touchable onPress={onClose} style={styles.cancel}>
              <AppText variant="kioskBody">Cancel</AppText>
            </Touchable>
          </Card>
        </ScrollView>
      </View>
    </OverlayModal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colours.nightScrim },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.sm },
  card: { width: '100%', maxWidth: 380, gap: spacing.sm, paddingBottom: spacing.sm },
  centred: { textAlign: 'center' },
  message: { minHeight: spacing.xl },
  input: {
    ...typography.kioskTitle,
    minHeight: sizes.kioskTarget,
    letterSpacing: spacing.sm,
    textAlign: 'center',
    backgroundColor: colours.page,
  },
  cancel: {
    minHeight: sizes.kioskTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
