/** Runs steps in order and returns the first result that is not empty, or []. */
export async function findFirstResult(steps) {
  for (const step of steps) {
    const analyses = await step();
    if (analyses.length > 0) return analyses;
  }
  return [];
}

/** Resolves to the list of request, or records its failure and resolves to []. */
export async function tolerateFailure(request, lookup) {
  return (await request.catch(lookup.recordFailure)) ?? [];
}

/**
 * Resolves to the analyses of each of requests, which are alternative readings
 * of one word. A failure rejects only if no other request found an analysis.
 */
export async function settleAlternatives(requests, lookup) {
  const results = await Promise.all(
    requests.map(request => tolerateFailure(request, lookup)),
  );
  return results.flat().length > 0 ? results : Promise.all(requests);
}
