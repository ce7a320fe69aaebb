import { type UseMutationResult, useMutation } from '@tanstack/react-query';

import type { CallableName, CallableOutput, CallableInput } from '../../domain/callables';
import { useServices } from '../ServicesContext';

export function useCallable<Name extends CallableName>(
  name: Name,
): UseMutationResult<CallableOutput<Name>, Error, CallableInput<Name>> {
  const { backend } = useServices();
  return useMutation({ mutationFn: (input) => backend.callFunction(name, input) });
}
