/** Like `fetch`, but rejects on a 4xx or 5xx status. */
export async function fetchOk(url: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(url, init);
  if (!response.ok) throw new Error(`${url} responded with status ${response.status}.`);
  return response;
}

export async function fetchJson<Body>(url: string, init?: RequestInit): Promise<Body> {
  const response = await fetchOk(url, init);
  return (await response.json()) as Body;
}
