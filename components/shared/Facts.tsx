import { StyleSheet } from 'react-native';

import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';

/** Labels beside their values. Those without a value are left out. */
export function Facts({ facts }: { facts: readonly [label: string, value: string | null][] }) {
  return facts.map(([label, value]) =>
    value ? (
      <Row key={label} accessible style={styles.fact}>
        <Text tone="secondary" style={styles.label}>
          {label}
        </Text>
        <Text fill>{value}</Text>
      </Row>
    ) : null,
  );
}

const styles = StyleSheet.create({ fact: { alignItems: 'flex-start' }, label: { width: 92 } });
