export const LOOKUP_BEHAVIOURS = ['succeed', 'slow', 'timeOut', 'refuse'] as const;

export type LookupBehaviour = (typeof LOOKUP_BEHAVIOURS)[number];

export interface FakeLookup {
  behaviour: LookupBehaviour;
  /** The arguments of each `get` call, oldest first. */
  requests: string[][];
}

export const SLOW_RESPONSE_MS = 4000;

/** Logs `request`, then settles as `fake.behaviour` says. With `timeOut` it never settles. */
export function simulateRequest(fake: FakeLookup, request: string[]): Promise<void> {
  fake.requests.push(request);
  return new Promise((resolve, reject) => {
    if (fake.behaviour === 'succeed') resolve();
    if (fake.behaviour === 'slow') setTimeout(resolve, SLOW_RESPONSE_MS);
    if (fake.behaviour === 'refuse') reject(new Error(`Request ${request.join('/')} was refused`));
  });
}
