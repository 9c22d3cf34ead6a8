import { useEffect, useState } from 'react';

import { Text } from '@/components/ui/Text';
import { strings } from '@/constants/strings';

/** Counts from a moment on the clock, so it is still right after a reload or a call. */
export function Countdown({ since, seconds }: { since: number; seconds: number }) {
  const [now, setNow] = useState(Date.now);
  const left = Math.min(seconds, Math.max(0, Math.ceil(seconds - (now - since) / 1000)));
  const running = left > 0;
  useEffect(() => {
    if (!running) return;
    const timer = setInterval(() => setNow(Date.now()), 500);
    return () => clearInterval(timer);
  }, [running]);
  return (
    <Text
      variant="figure"
      tone={running ? 'accent' : 'amber'}
      role="timer"
      testID="countdown"
      style={{ flexShrink: 0 }}
    >
      {running ? `${Math.floor(left / 60)}:${String(left % 60).padStart(2, '0')}` : strings.live.timeUp}
    </Text>
  );
}
