import { StyleSheet } from 'react-native';

import { radius, space, type HueName } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  kind?: 'filled' | 'grey' | 'plain';
  hue?: HueName;
  /** Shares its row with its neighbours. In a wrapping row it drops to its own line before its label breaks. */
  fill?: boolean;
}

export function Button({ label, icon, kind = 'filled', hue = 'accent', fill, style, ...props }: ButtonProps) {
  const theme = useTheme();
  const { solid, onSolid, text } = theme.hues[hue];
  const color = kind === 'filled' ? onSolid : text;
  const colours = {
    filled: { backgroundColor: solid, borderColor: solid },
    grey: { backgroundColor: theme.inset, borderColor: theme.border },
    plain: null,
  }[kind];
  return (
    <Touchable
      {...props}
      style={[styles.button, kind !== 'plain' && styles.boxed, fill && styles.fill, colours, style]}
    >
      {icon && <Icon name={icon} color={color} />}
      <Text variant={kind === 'plain' ? 'label' : 'strong'} color={color} centred>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  label: string;
}

export function IconButton({ icon, label, style, ...props }: IconButtonProps) {
  const theme = useTheme();
  return (
    <Touchable aria-label={label} {...props} style={[styles.iconButton, style]}>
      <Icon name={icon} size={24} color={theme.text} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: space.sm,
    borderRadius: radius.button,
  },
  boxed: { minHeight: 48, borderWidth: 1, paddingHorizontal: space.md, paddingVertical: space.xs },
  fill: { flexGrow: 1, flexShrink: 1 },
  iconButton: { alignItems: 'center' },
});
