import { Screen } from '@/components/ui';

export default function TeamsScreen() {
  return <Screen title="Teams" />;
}
