import {AxiosError} from 'axios';

import {http} from 'src/apis/client';

interface Request {
  call: string;
  body: unknown;
  token: unknown;
}
type Reply = [status: number, body: unknown] | null;

/** Answers axios's requests with `[status, body]`, or with nothing as if there were no signal. */
export function answerHttp(answer: (request: Request) => Reply | Promise<Reply>): Request[] {
  const requests: Request[] = [];
  http.defaults.adapter = async config => {
    const request = {
      call: `${config.method?.toUpperCase()} ${config.url}`,
      body: config.data && JSON.parse(config.data),
      token: config.headers.toJSON().Authorization,
    };
    requests.push(request);
    const reply = await answer(request);
    if (!reply) throw new AxiosError('Network Error', 'ERR_NETWORK', config);
    const response = {status: reply[0], data: reply[1], statusText: '', headers: {}, config};
    if (response.status >= 400) throw new AxiosError('Refused', '', config, null, response);
    return response;
  };
  return requests;
}
