import { isFinished, type Analysis } from '@shot-analysis/core';
import { Button } from '@/components/ui';
import { useDeleteAnalysis } from '@/hooks/use-analysis';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { messageOf } from '@/services/api';
import { confirm } from '@/store/confirmation';
import { notify } from '@/store/notice';

export function DeleteButton({ analysis }: { analysis: Analysis }) {
  const deletion = useDeleteAnalysis(analysis);
  const close = useCloseScreen();

  async function ask() {
    const message = isFinished(analysis)
      ? 'Its video and scores are removed for good. The credit spent on it is not returned.'
      : 'It is removed from your history. The credit that was returned stays yours.';
    if (!(await confirm({ title: 'Delete this analysis?', message, confirmLabel: 'Delete' }))) return;
    try {
      await deletion.mutateAsync();
      notify('Analysis deleted');
      close();
    } catch (error) {
      notify({ message: `Not deleted. ${messageOf(error)}`, tone: 'error' });
    }
  }

  return (
    <Button label="Delete analysis" icon="trash-outline" variant="dangerLink" busy={deletion.isPending} onPress={ask} />
  );
}
