import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { iconPaths } from '@/constants/icons';
import { useTheme } from '@/hooks/useTheme';

export type IconName = keyof typeof iconPaths;

interface IconProps {
  name: IconName;
  size?: number;
  color?: string;
}

export function Icon({ name, size = 20, color }: IconProps) {
  const theme = useTheme();
  return (
    <Svg width={size} height={size} viewBox="0 0 24 24" aria-hidden style={styles.icon}>
      <Path d={iconPaths[name]} fill={color ?? theme.secondary} />
    </Svg>
  );
}

const styles = StyleSheet.create({ icon: { flexShrink: 0, pointerEvents: 'none' } });
