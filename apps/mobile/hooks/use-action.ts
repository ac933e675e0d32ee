import { useMutation } from '@tanstack/react-query';
import { messageOf } from '@/services/api';
import { notify } from '@/store/notice';

/** A write that one tap starts and that has no form, so its failure shows as a notice. */
export function useAction<Input = void>(action: (input: Input) => Promise<unknown>) {
  return useMutation({ mutationFn: action, onError: (error) => notify({ message: messageOf(error), tone: 'error' }) });
}
