import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { space } from '@/constants/theme';

import { Column } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  detail?: string;
  lead?: ReactNode;
  trail?: ReactNode;
}

export function ListRow({ title, detail, lead, trail, style, ...props }: ListRowProps) {
  return (
    <Touchable wide {...props} style={[listRowStyles.row, style]}>
      {lead}
      <Column gap="none" fill>
        <Text variant="strong" numberOfLines={3}>
          {title}
        </Text>
        {detail ? (
          <Text variant="caption" tone="secondary" numberOfLines={2} style={listRowStyles.detail}>
            {detail}
          </Text>
        ) : null}
      </Column>
      {trail}
    </Touchable>
  );
}

export const listRowStyles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 56,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  detail: { marginTop: 2 },
});
