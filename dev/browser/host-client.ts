import {
  createTRPCClient,
  httpLink,
  httpSubscriptionLink,
  routerType,
  splitLink,
} from '@trpc/client';

import type { RpcRouter } from '../host/server/rpc-router';
import { HOST_PATHS } from '../host-paths';

export const host = createTRPCClient({
  router: routerType<RpcRouter>(),
  links: [
    splitLink({
      condition: (operation) => operation.type === 'subscription',
      true: httpSubscriptionLink({ url: HOST_PATHS.rpc }),
      false: httpLink({ url: HOST_PATHS.rpc }),
    }),
  ],
});
