import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EmptyNotice } from '../components/notices/EmptyNotice';
import { colours } from '../theme';

type CrashBoundaryProps = PropsWithChildren<{ onBack?: () => void }>;

interface CrashBoundaryState {
  hasCrashed: boolean;
}

/** Contains a render error. The store lives outside React, so the queue keeps sending. */
export class CrashBoundary extends Component<CrashBoundaryProps, CrashBoundaryState> {
  override state: CrashBoundaryState = { hasCrashed: false };

  static getDerivedStateFromError(): CrashBoundaryState {
    return { hasCrashed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasCrashed) return this.props.children;
    const { onBack } = this.props;
    const action = onBack
      ? { label: 'Go back', onPress: onBack }
      : { label: 'Try again', onPress: () => this.setState({ hasCrashed: false }) };
    return (
      <View style={styles.container}>
        <EmptyNotice
          icon="alert-circle-outline"
          accent={colours.warning}
          title="This screen stopped working"
          detail="Everything you saved is safe."
          action={action}
        />
      </View>
    );
  }
}

const styles = StyleSheet.create({ container: { flex: 1, justifyContent: 'center' } });
