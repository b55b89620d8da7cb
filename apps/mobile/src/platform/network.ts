/** Phones learn of the network from the heartbeat, and from each retry. */
export function onNetworkChange(_listener: () => void): void {}
