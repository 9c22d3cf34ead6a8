import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { strings } from '@/constants/strings';
import { undoStep } from '@/store/liveStore';

interface BoardControlsProps {
  canUndo: boolean;
  onOpen: (dialog: 'adjust' | 'end') => void;
}

export function BoardControls({ canUndo, onOpen }: BoardControlsProps) {
  return (
    <Row>
      <Button fill icon="undo" label={strings.undo} testID="undo" disabled={!canUndo} onPress={undoStep} />
      <Button
        kind="grey"
        hue="grey"
        icon="adjust"
        label={strings.live.adjust}
        testID="adjust"
        onPress={() => onOpen('adjust')}
      />
      <Button
        kind="grey"
        hue="grey"
        icon="end"
        label={strings.live.end}
        testID="end-match"
        onPress={() => onOpen('end')}
      />
    </Row>
  );
}
