import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';
import { restartApp } from '@/platform/restart-app';
import { Button } from '@/ui';
import { NoticeScreen } from './notice-screen';

export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <NoticeScreen
        icon={CircleAlert}
        title="Something went wrong"
        text="What you have saved is still on this device."
      >
        <Button label="Restart the app" onPress={restartApp} />
      </NoticeScreen>
    );
  }
}
