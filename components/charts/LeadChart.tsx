import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { hueOf } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

const MAX_HEIGHT = 80;

/** One bar a rally: up by our lead, down by theirs. */
export function LeadChart({ leads, label }: { leads: readonly number[]; label: string }) {
  const theme = useTheme();
  const rallies = leads.slice(1);
  const [highest, lowest] = [Math.max(1, ...rallies), Math.min(-1, ...rallies)];
  const unit = Math.min(8, MAX_HEIGHT / (highest - lowest));
  const [level, height] = [highest * unit, (highest - lowest) * unit];
  const bars = (sign: number) =>
    rallies
      .map((lead, index) => (lead * sign > 0 ? `M${index + 0.12} ${level}v${-lead * unit}h0.76v${lead * unit}z` : ''))
      .join('');
  const width = Math.max(20, rallies.length);
  return (
    <View accessible role="img" aria-label={label}>
      <Svg width="100%" height={height} viewBox={`0 0 ${width} ${height}`} preserveAspectRatio="none">
        <Path d={bars(1)} fill={theme.hues[hueOf.side.us].solid} />
        <Path d={bars(-1)} fill={theme.hues[hueOf.side.them].solid} />
        <Path d={`M0 ${level - 0.5}h${width}v1H0z`} fill={theme.secondary} />
      </Svg>
    </View>
  );
}
