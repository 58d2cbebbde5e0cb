import { isRefusal, type Api, type CallArguments, type Endpoint, type ReplyOf } from '@hiring/shared/api';
import { httpApi } from '@hiring/shared/client';
import { notFound } from 'next/navigation';
import { connection } from 'next/server';

/** The API for server components, on the loopback port that the server keeps for itself. */
export const serverApi: Api = {
  async call<E extends Endpoint>(endpoint: E, ...input: CallArguments<E>): Promise<ReplyOf<E>> {
    await connection();
    return httpApi({ origin: process.env.HIRING_INNER_ORIGIN ?? '' })
      .call(endpoint, ...input)
      .catch((error: unknown) => {
        if (isRefusal(error, 'not_found')) notFound();
        throw error;
      });
  },
};
