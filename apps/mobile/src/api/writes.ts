import { type UseMutationResult, useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import { newId } from './client';
import { isPassing } from './errors';
import { refreshAfterThreadNews } from './queries';

/** A write that keeps its key until the server has answered, so that repeating it after a lost reply acts once. */
export function useWrite<Input = void, Result = unknown>(
  send: (input: Input, options: { idempotencyKey: string }) => Promise<Result>,
  onDone?: (result: Result) => void,
  /** Runs once the server has answered, even with a refusal: that can mean that the screen is out of date. */
  onAnswered = refreshAfterThreadNews,
): UseMutationResult<Result, Error, Input> {
  const unanswered = useRef(new Map<string, string>()).current;
  return useMutation({
    mutationFn(input: Input) {
      const idempotencyKey = unanswered.get(JSON.stringify([input])) ?? newId();
      unanswered.set(JSON.stringify([input]), idempotencyKey);
      return send(input, { idempotencyKey });
    },
    onSuccess: (result) => onDone?.(result),
    onSettled(_, error) {
      if (error && isPassing(error)) return;
      unanswered.clear();
      onAnswered();
    },
  });
}
