import { Navigator } from '@/components/shell/Navigator';
import { Root } from '@/components/shell/Root';

export { CrashScreen as ErrorBoundary } from '@/components/shell/Fault';

/** A deep link or a reminder opens its screen over Home, so Back has somewhere to go. */
export const unstable_settings = { anchor: '(tabs)' };

export default function RootLayout() {
  return (
    <Root>
      <Navigator />
    </Root>
  );
}
