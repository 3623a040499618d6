import type { Mutation } from '../core/mutation';

interface MutationRequest {
  method: Mutation['method'];
  path: string;
  body: Record<string, unknown>;
}

/** Moves the input fields that the mutation's path names into the path. The rest is the body. */
export function buildMutationRequest(mutation: Mutation, input: object): MutationRequest {
  const body: Record<string, unknown> = { ...input };
  const path = mutation.path.replace(/:(\w+)/g, (_segment, fieldName: string) => {
    const value = String(body[fieldName]);
    delete body[fieldName];
    return encodeURIComponent(value);
  });
  return { method: mutation.method, path, body };
}
