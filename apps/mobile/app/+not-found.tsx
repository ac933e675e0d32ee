import { EmptyState, Screen } from '@/components/ui';
import { goToStart } from '@/utils/navigation';

export default function NotFoundScreen() {
  return (
    <Screen title="Not found">
      <EmptyState
        icon="basketball-outline"
        title="There is no such page"
        message="The link may be old or mistyped."
        action={{ label: 'Go to the start', onPress: goToStart }}
      />
    </Screen>
  );
}
