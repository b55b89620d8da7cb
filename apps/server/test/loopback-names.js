// Loaded into a program under test, for which every name then leads to this machine.
import dns from 'node:dns';

const { lookup } = dns;
dns.lookup = (_name, ...rest) => lookup('127.0.0.1', ...rest);
dns.Resolver.prototype.resolve4 = (...args) => process.nextTick(args.at(-1), null, ['127.0.0.1']);
dns.Resolver.prototype.resolve6 = (...args) => process.nextTick(args.at(-1), null, []);
