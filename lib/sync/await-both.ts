/**
 * Like `Promise.all` for a request and the database work that runs during it, but it rejects only
 * after both have settled, so that nothing outlives a sync that failed.
 */
export async function awaitBoth<Response, Result>(
  request: Promise<Response>,
  work: Promise<Result>,
): Promise<[Response, Result]> {
  await Promise.allSettled([request, work]);
  return Promise.all([request, work]);
}
