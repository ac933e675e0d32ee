import { Button } from '@/components/ui';
import type { ButtonProps } from '@/components/ui/button';
import { openTrainingSheet } from '@/store/training-sheet';

export function LogTrainingButton(props: Partial<ButtonProps>) {
  return <Button label="Log training" icon="add" variant="outline" onPress={() => openTrainingSheet()} {...props} />;
}
