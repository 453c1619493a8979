import { ERROR_STATUS } from '@astrology/contract/errors';
import { RequestFailure } from '../../app/src/helpers/http/failure';

export const offline = () => Promise.reject(new RequestFailure('offline'));

export const answering = (code) => async () => ({
  statusCode: ERROR_STATUS[code],
  body: JSON.stringify({ code, message: 'Injected by the test' }),
});

/** The server does the work, but the device gets `instead` for its reply. */
export const thenFailing = (instead) => async (send) => {
  await send();
  return instead(send);
};
