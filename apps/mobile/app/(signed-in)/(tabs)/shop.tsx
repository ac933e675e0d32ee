import { Screen } from '@/components/ui';

export default function ShopScreen() {
  return <Screen title="Shop" />;
}
