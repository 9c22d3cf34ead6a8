import { StyleSheet, View } from 'react-native';

import { radius, space, type HueName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface TagProps {
  label: string;
  hue?: HueName;
  icon?: IconName;
  solid?: boolean;
  testID?: string;
}

export function Tag({ label, hue = 'grey', icon, solid, testID }: TagProps) {
  const colours = useTheme().hues[hue];
  const color = solid ? colours.onSolid : colours.text;
  return (
    <View testID={testID} style={[styles.tag, { backgroundColor: solid ? colours.solid : colours.tint }]}>
      {icon && <Icon name={icon} size={14} color={color} />}
      <Text variant="tag" color={color} numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

/** A letter in a rounded square: an initial, a result or, small and solid, a grade. */
export function Badge({ label, hue = 'grey', solid }: Pick<TagProps, 'label' | 'hue' | 'solid'>) {
  const colours = useTheme().hues[hue];
  return (
    <View style={[styles.badge, solid && styles.small, { backgroundColor: solid ? colours.solid : colours.tint }]}>
      <Text
        variant={solid ? 'tag' : 'strong'}
        color={solid ? colours.onSolid : colours.text}
        maxFontSizeMultiplier={1.2}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    borderRadius: radius.tag,
    maxWidth: '100%',
  },
  badge: { minWidth: 36, height: 36, borderRadius: radius.input, alignItems: 'center', justifyContent: 'center' },
  small: { minWidth: 22, height: 22, paddingHorizontal: space.xs, borderRadius: radius.tag },
});
