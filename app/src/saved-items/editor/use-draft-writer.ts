import { useCallback, useEffect, useState } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

export interface DraftWriter {
  /** Each change of the form calls it. */
  writeDraft(): void;
  hasDraftFailed: boolean;
}

/** Stores each change of `form`, so that it survives the app being killed. Memoise `storeValues`. */
export function useDraftWriter<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'watch'>,
  storeValues: (values: Values) => Promise<void>,
): DraftWriter {
  const [hasDraftFailed, setHasDraftFailed] = useState(false);
  const writeDraft = useCallback(() => {
    storeValues(form.getValues()).then(
      () => setHasDraftFailed(false),
      () => setHasDraftFailed(true),
    );
  }, [form, storeValues]);

  useEffect(() => form.watch(writeDraft).unsubscribe, [form, writeDraft]);

  return { writeDraft, hasDraftFailed };
}
