import { IconButton } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { strings } from '@/constants/strings';
import { monthsBefore } from '@/domain/time';
import { monthLabel } from '@/utils/dateLabels';

interface MonthStepperProps {
  month: string;
  latest: string;
  onChange: (month: string) => void;
}

export function MonthStepper({ month, latest, onChange }: MonthStepperProps) {
  return (
    <Row>
      <IconButton
        icon="back"
        label={strings.previousMonth}
        testID="previous-month"
        onPress={() => onChange(monthsBefore(month, 1))}
      />
      <Text variant="strong" role="heading" aria-level={2} centred fill>
        {monthLabel(month)}
      </Text>
      <IconButton
        icon="forward"
        label={strings.nextMonth}
        testID="next-month"
        disabled={month >= latest}
        onPress={() => onChange(monthsBefore(month, -1))}
      />
    </Row>
  );
}
