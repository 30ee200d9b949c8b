/** Calls one of the local tools' JSON endpoints: a POST when there is a body, otherwise a GET. */
export async function request<Reply>(
  url: string,
  body?: object,
): Promise<Reply> {
  const response = await fetch(
    url,
    body && {method: 'POST', body: JSON.stringify(body)},
  );
  const reply = await response.json();
  if (!response.ok) {
    throw new Error(reply.error);
  }
  return reply;
}
