import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type Path } from 'react-hook-form';
import type { z } from 'zod';
import { ApiError, messageOf } from '@/services/api/errors';

/**
 * A form held to `schema`. `submit(save)` makes the handler of its button: when `save` throws, the message
 * goes beside the field that the server names, or else into `failure`, and what was typed stays.
 */
export function useZodForm<Typed extends FieldValues, Parsed extends FieldValues>(
  schema: z.ZodType<Parsed, Typed>,
  defaultValues: DefaultValues<NoInfer<Typed>>,
) {
  const form = useForm<Typed, unknown, Parsed>({ resolver: zodResolver(schema), defaultValues });
  const { errors, isDirty, isSubmitting } = form.formState;

  const submit = (save: (values: Parsed) => unknown) => () => {
    if (isSubmitting) return;
    void form.handleSubmit(async (values) => {
      try {
        await save(values);
      } catch (error) {
        const field = error instanceof ApiError ? error.field : undefined;
        const place = field && field in form.getValues() ? (field as Path<Typed>) : 'root';
        form.setError(place, { message: messageOf(error) }, { shouldFocus: true });
      }
    })();
  };

  return { ...form, submit, dirty: isDirty, busy: isSubmitting, failure: errors.root?.message };
}
