import { Children, Fragment, type ReactNode, type Ref } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Heading } from './Section';

interface CardProps extends ViewProps {
  title?: string;
  icon?: IconName;
  /** Sits at the right of the title. */
  aside?: ReactNode;
  ref?: Ref<View>;
}

export function Card({ title, icon, aside, style, children, ...props }: CardProps) {
  const theme = useTheme();
  return (
    <View
      {...props}
      style={[styles.frame, styles.padded, { backgroundColor: theme.card, borderColor: theme.border }, style]}
    >
      {title && (
        <Heading title={title} aside={aside}>
          {icon && <Icon name={icon} color={theme.hues.accent.text} />}
        </Heading>
      )}
      {children}
    </View>
  );
}

export function Divider() {
  const theme = useTheme();
  return <View style={[styles.divider, { backgroundColor: theme.border }]} />;
}

/** Rows in one card, divided by hairlines. */
export function ListCard({ children }: { children: ReactNode }) {
  const theme = useTheme();
  return (
    <View style={[styles.frame, styles.clipped, { backgroundColor: theme.card, borderColor: theme.border }]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: radius.card, borderWidth: 1 },
  padded: { padding: space.lg, gap: space.md },
  clipped: { overflow: 'hidden' },
  divider: { height: 1 },
});
