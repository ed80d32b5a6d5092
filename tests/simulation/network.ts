import { AxiosError } from 'axios';

/** An axios adapter for one person's device, which loses, delays and repeats what it carries. */
export function networkFor(world, userId) {
  const { clock, dice, history, privacy } = world;

  async function serve({ method, url, params = {}, headers, data }) {
    const path = url.replace(world.origin, '');
    const body = data && JSON.parse(data);
    const command = body?.commandId && { ...body, userId, name: path.split('/').at(-1) };
    const wasDone = command && history.timesDone(command) > 0;
    const response = await (path.startsWith('/market') ? world.database : world.anyServer()).handle(
      {
        method: method.toUpperCase(),
        path,
        body,
        query: Object.fromEntries(new URLSearchParams(params)),
        headers: { cookie: headers.Cookie, authorization: headers.Authorization },
      },
    );
    privacy.sent(userId, response.data);
    if (command) history.answered(command, response, wasDone);
    return response;
  }

  return (config) =>
    new Promise((resolve, reject) => {
      const timedOut = () => reject(new AxiosError('No answer', AxiosError.ETIMEDOUT));
      const stopWaiting = clock.after(config.timeout, timedOut);
      if (world.strikes('repeatedRequest')) clock.after(dice.below(12_000), () => serve(config));
      if (world.strikes('lostRequest')) return void clock.after(dice.below(1000), timedOut);
      clock.after(world.latency(), async () => {
        const response = await serve(config);
        const arrive = world.strikes('lostReply') ? timedOut : () => resolve(response);
        stopWaiting();
        clock.after(world.latency(), arrive);
      });
    });
}
