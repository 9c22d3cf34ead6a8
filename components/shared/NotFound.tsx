import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { strings } from '@/constants/strings';

export function NotFound() {
  const { title, message, action } = strings.startup.notFound;
  return (
    <Screen title={strings.appName}>
      <EmptyState icon="shuttle" title={title} message={message}>
        <Button label={action} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
