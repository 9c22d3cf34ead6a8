import { useEffect, useRef, useState, type ReactNode } from 'react';
import type { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { useReveal } from '@/components/ui/Scroll';
import { Row } from '@/components/ui/Stack';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { strings } from '@/constants/strings';
import { unlockLeft } from '@/domain/entitlement';
import { buyPro, usePro, watchAd } from '@/store/proStore';

function TimeLeft() {
  const minutes = usePro((state) => (state.isPro ? 0 : Math.ceil(unlockLeft(state, state.now) / 60_000)));
  if (!minutes) return null;
  return (
    <Tag
      hue="accent"
      icon="time"
      label={strings.ad.timeLeft(Math.floor(minutes / 60), minutes % 60)}
      testID="unlock-left"
    />
  );
}

interface ProCardProps {
  title: string;
  /** What the card would tell you. */
  teaser: string;
  icon: IconName;
  /** The figures, or null while the card is locked: a locked card holds none, not even hidden. */
  children: ReactNode;
}

export function ProCard({ title, teaser, icon, children }: ProCardProps) {
  const card = useRef<View>(null);
  const reveal = useReveal();
  // Opening changes the height of every card, so the one that was tapped is brought back into view.
  const [returns, setReturns] = useState(0);
  const thenReturn = (unlock: () => Promise<unknown>) => () => unlock().then(() => setReturns((count) => count + 1));
  useEffect(() => {
    if (returns > 0) reveal(card.current);
  }, [returns, reveal]);

  if (children) {
    return (
      <Card ref={card} title={title} icon={icon} aside={<TimeLeft />} testID="pro-card">
        {children}
      </Card>
    );
  }
  return (
    <Card
      ref={card}
      title={title}
      icon={icon}
      aside={<Tag icon="lock" label={strings.pro.name} />}
      testID="pro-card-locked"
    >
      <Text tone="secondary">{teaser}</Text>
      <Row wrap>
        <Button fill label={strings.pro.unlock} testID="unlock-pro" onPress={thenReturn(buyPro)} />
        <Button fill kind="grey" label={strings.ad.watch} testID="watch-ad" onPress={thenReturn(watchAd)} />
      </Row>
    </Card>
  );
}
