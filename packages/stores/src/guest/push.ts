import type { PushGateway } from '@vqc/models';

/** No push vendor is used, so no phone has an address and each raises its own alerts. */
export const localPush: PushGateway = {
  register: async () => null,
  onMessage: () => {},
};
