import axios from 'axios';
import type { Exchange } from './exchange';

export const exchange: Exchange = async ({ body, ...request }) => {
  const { status, headers, data } = await axios.request<string>({
    ...request,
    data: body,
    responseType: 'text',
    validateStatus: null,
  });
  return { status, header: (name) => headers[name], text: data };
};
