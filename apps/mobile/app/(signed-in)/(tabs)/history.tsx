import { Screen } from '@/components/ui';

export default function HistoryScreen() {
  return <Screen title="History" />;
}
