import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { strings } from '@/constants/strings';
import { radius, space } from '@/constants/theme';
import { allGames } from '@/domain/live/board';
import type { LiveSession } from '@/domain/live/session';
import type { Streak } from '@/domain/stats/streaks';
import { useNameOf } from '@/hooks/usePlayers';
import { useTheme } from '@/hooks/useTheme';

const say = strings.home;

interface HeroTextProps {
  color: string;
  tag: string;
  title: string;
  line: string;
  icon: IconName;
}

function HeroText({ color, tag, title, line, icon }: HeroTextProps) {
  return (
    <Row gap="md">
      <Column gap="xs" fill>
        <Text variant="tag" color={color}>
          {tag}
        </Text>
        <Text variant="display" color={color}>
          {title}
        </Text>
        <Text variant="small" color={color} numberOfLines={2}>
          {line}
        </Text>
      </Column>
      <Icon name={icon} size={40} color={color} />
    </Row>
  );
}

/** `quiet` leaves the one solid card to a live match. */
export function StreakHero({ streak, quiet }: { streak: Streak | null; quiet: boolean }) {
  const { hues } = useTheme();
  const winning = streak?.result === 'win';
  const { solid, onSolid, tint, text } = hues.accent;

  return (
    <View accessible testID="streak" style={[styles.hero, { backgroundColor: quiet ? tint : solid }]}>
      <HeroText
        color={quiet ? text : onSolid}
        tag={say.streakTag}
        title={streak ? say.inARow(say.streak(streak.result, streak.length), streak.length) : say.noStreak}
        line={streak ? say.streakLine[streak.result] : say.noStreakLine}
        icon={winning ? 'streak' : 'shuttle'}
      />
    </View>
  );
}

export function ResumeHero({ session: { setup, board } }: { session: LiveSession }) {
  const hue = useTheme().hues.green;
  const opponents = strings.match.versus(strings.team(setup.opponentIds.map(useNameOf())));
  return (
    <Touchable
      wide
      testID="resume-live"
      onPress={() => router.navigate('/live')}
      style={[styles.hero, { backgroundColor: hue.solid }]}
    >
      <HeroText
        color={hue.onSolid}
        tag={strings.live.tag}
        title={say.resume}
        line={`${strings.scores(allGames(board))} ${opponents}`}
        icon="play"
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({ hero: { padding: space.xl, borderRadius: radius.card } });
