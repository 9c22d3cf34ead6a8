import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Text } from '@/components/ui/Text';
import { strings } from '@/constants/strings';
import { useDialog } from '@/store/dialogStore';

export function DialogHost() {
  const question = useDialog((state) => state.open);
  if (!question) return null;
  const { title, message, confirm, cancel = strings.cancel, destructive, answer } = question;
  return (
    <Dialog
      title={title}
      testID="dialog"
      onDismiss={() => answer(false)}
      actions={
        <>
          <Button fill kind="grey" hue="grey" label={cancel} testID="cancel" onPress={() => answer(false)} />
          <Button
            fill
            hue={destructive ? 'red' : 'accent'}
            label={confirm}
            testID="confirm"
            onPress={() => answer(true)}
          />
        </>
      }
    >
      <Text tone="secondary">{message}</Text>
    </Dialog>
  );
}
