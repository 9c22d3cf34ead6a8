import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { strings } from '@/constants/strings';
import { radius, space } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Column } from './Stack';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message?: string;
  /** What to do next. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps) {
  const { accent } = useTheme().hues;
  return (
    <Column style={styles.empty}>
      <View style={[styles.disc, { backgroundColor: accent.tint }]}>
        <Icon name={icon} size={36} color={accent.text} />
      </View>
      <Text variant="heading" role="heading" aria-level={2} centred>
        {title}
      </Text>
      {message && (
        <Text tone="secondary" centred>
          {message}
        </Text>
      )}
      {children && (
        <Column gap="sm" style={styles.actions}>
          {children}
        </Column>
      )}
    </Column>
  );
}

export function Loading() {
  const { accent } = useTheme().hues;
  return <ActivityIndicator aria-label={strings.loading} color={accent.solid} style={styles.empty} />;
}

const styles = StyleSheet.create({
  empty: {
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 360,
    paddingHorizontal: space.lg,
    paddingVertical: space.xxl,
  },
  disc: { width: 72, height: 72, borderRadius: radius.pill, alignItems: 'center', justifyContent: 'center' },
  actions: { alignSelf: 'stretch', marginTop: space.sm },
});
